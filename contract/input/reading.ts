import type { Problem } from '../problems';

/** What a parser makes of typed text: the value, or the reason that it refuses to guess. */
export type Reading<Value> = { value: Value; problem?: undefined } | { value?: undefined; problem: Problem };
