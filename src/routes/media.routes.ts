import type { Express } from 'express';
import type { Context } from '../services/context';

export function mountMedia(app: Express, context: Context): void {
    void [app, context];
}
