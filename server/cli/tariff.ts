import type { Command } from 'commander';

export function addTariffCommand(_program: Command): void {}
