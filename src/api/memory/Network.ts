import { ApiError } from '../ApiError';

interface Fault {
  /** Such as `calculations.sync`. Left out, any call but the poll for events, which is always under way. */
  call?: string;
  error: ApiError;
  /** Whether the backend does the work before the device sees the error. */
  handled: boolean;
}

/** What lies between devices and the in-memory backend. It fails on demand. */
export class Network {
  /** While set, every call is `unreachable`. */
  offline = false;
  /** The name of every call that was made, in order. */
  readonly calls: string[] = [];
  private readonly faults: Fault[] = [];

  failNext(call?: string, error = ApiError.unreachable()): void {
    this.faults.push({ call, error, handled: false });
  }

  /** The backend handles the next call, but the device never hears. */
  loseNextReply(call?: string): void {
    this.faults.push({ call, error: ApiError.unreachable(), handled: true });
  }

  async carry<Answer>(call: string, handle: () => Promise<Answer>): Promise<Answer> {
    this.calls.push(call);
    if (this.offline) throw ApiError.unreachable();
    const fault = this.takeFault(call);
    if (fault && !fault.handled) throw fault.error;
    const answer = await handle();
    if (fault || this.offline) throw ApiError.unreachable();
    // A device must never hold the backend's own objects.
    return structuredClone(answer);
  }

  private takeFault(call: string): Fault | undefined {
    const index = this.faults.findIndex((fault) =>
      fault.call ? fault.call === call : call !== 'sessions.nextEvent',
    );
    return index < 0 ? undefined : this.faults.splice(index, 1)[0];
  }
}
