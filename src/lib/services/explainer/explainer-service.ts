export interface ExplainerRequest {
  /** The system prompt. It contains no user text. */
  instructions: string;
  prompt: string;
}

/** A language model that runs on the phone. */
export interface ExplainerService {
  /** Can change while the app runs, because the user can turn the system model on or off. */
  isAvailable: () => boolean;
  /** Resolves to unvalidated model output. It can reject, and it has no timeout of its own. */
  generateText: (request: ExplainerRequest) => Promise<string>;
}
