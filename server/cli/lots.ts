import type { Command } from 'commander';

export function addLotsCommand(_program: Command): void {}
