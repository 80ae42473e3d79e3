import type { Command } from 'commander';

export function addAnnounceCommand(_program: Command): void {}
