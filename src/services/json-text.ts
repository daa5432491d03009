/** JSON that PostgreSQL built, sent on as it is: parsing it only to print it again would cost more than the query. */
export class JsonText<Value> {
    constructor(readonly text: string) {}

    get value(): Value {
        return JSON.parse(this.text) as Value;
    }
}
