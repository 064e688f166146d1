export interface SmsSender {
  /** Rejects if the code could not be handed over for delivery. */
  sendCode(phone: string, code: string): Promise<void>;
}
