/** Call in a suite. What is handed to the result is stopped after the test, last first. */
export function stopsAfterEach() {
    const running = [];
    afterEach(async () => {
        for (const thing of running.splice(0).reverse()) await thing.stop();
    });
    return async (starting) => {
        const thing = await starting;
        running.push(thing);
        return thing;
    };
}
