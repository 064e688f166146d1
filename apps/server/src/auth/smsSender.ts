export interface SmsSender {
  /** Rejects if the code could not be handed over for delivery. */
  sendCode(phone: string, code: string): Promise<void>;
  /** The same, for an alert to a moderator. */
  sendText(phone: string, text: string): Promise<void>;
}
