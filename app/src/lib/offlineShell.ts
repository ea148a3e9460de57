/** Lets the web app open with no network. An installed app has its files already. */
export function keepShell(): void {}
