import type { Command } from 'commander';

export function addQuoteCommand(_program: Command): void {}
