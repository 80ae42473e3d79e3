/** What the provider does with lots and announcements, for the contract suite: once on a server, once in memory. */

export const onServer = (_context) => ({});

export const inMemory = (_backend) => ({});
