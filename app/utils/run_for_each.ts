/** Runs `operation` for all `items` concurrently. The first failure is thrown only after every run has settled. */
export async function runForEach<Item>(items: Iterable<Item>, operation: (item: Item) => Promise<void>): Promise<void> {
    const runs = Array.from(items, (item) => operation(item));
    await Promise.allSettled(runs);
    await Promise.all(runs);
}
