import type { Command } from 'commander';

export function addRatesCommand(_program: Command): void {}
