import { AppError } from "../errors";

interface Transition<Status> {
  from: readonly Status[];
  /** Absent when the action does not set the status by itself. */
  to?: Status;
}

/** A transition table. The client shows the actions that it allows; the server enforces it. */
export class Lifecycle<Status extends string, Action extends string> {
  constructor(
    readonly statuses: readonly Status[],
    private readonly transitions: Record<Action, Transition<NoInfer<Status>>>,
  ) {}

  allowsAction(status: Status, action: Action): boolean {
    return this.transitions[action].from.includes(status);
  }

  assertAction(status: Status, action: Action): void {
    if (!this.allowsAction(status, action)) {
      throw new AppError("invalid_transition", { status, action });
    }
  }

  /** Throws `invalid_transition` when `status` does not allow `action`. */
  getNextStatus(status: Status, action: Action): Status {
    this.assertAction(status, action);
    return this.transitions[action].to ?? status;
  }
}
