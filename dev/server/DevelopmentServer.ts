import axios, { type AxiosInstance } from 'axios';

import type { Credentials } from '../../src/libs/session/credentials';
import type { SignInResult } from '../../src/types/api.generated';

interface MailMessage {
  id: string;
  to: string;
  subject: string;
  text: string;
  receivedAt: string;
}

export function findSignInCode(message: MailMessage): string | undefined {
  return message.text.match(/(?<!\S)\d{6}\b/)?.[0];
}

/** A client for the mail catcher and the other tools of `python -m dev`. */
export class DevelopmentServer {
  private readonly http: AxiosInstance;

  constructor(previewUrl: string, headers: Record<string, string> = {}) {
    this.http = axios.create({ baseURL: previewUrl, headers, proxy: false });
  }

  /** Returns the caught mail, newest first. */
  async listMessages(to?: string): Promise<MailMessage[]> {
    const response = await this.http.get<{ items: MailMessage[] }>('/tools/messages', {
      params: { to },
    });
    return response.data.items;
  }

  /** Returns the newest sign-in code that was sent to `email`. */
  async getSignInCode(email: string): Promise<string> {
    const messages = await this.listMessages(email);
    const code = messages.map(findSignInCode).find(Boolean);
    if (code === undefined) {
      throw new Error(`No sign-in code was sent to ${email}`);
    }
    return code;
  }

  /** Signs in as the app does, with the code from the caught mail. */
  async signIn(email: string): Promise<Credentials> {
    await this.http.post('/api/auth/code', { email });
    const code = await this.getSignInCode(email);
    const { data } = await this.http.post<SignInResult>('/api/auth/verify', {
      email,
      code,
    });
    return { token: data.token, userId: data.user.id };
  }

  /** Creates the demo couple unless it exists, and returns the addresses of its members. */
  async createDemoCouple(): Promise<[string, string]> {
    const response = await this.http.post<{ emails: [string, string] }>('/tools/demo-couple');
    return response.data.emails;
  }

  /** Moves a request's timestamps, including the end of its pause, into the past. */
  async backdateRequest(requestId: string, minutes: number): Promise<void> {
    await this.http.post(`/tools/requests/${requestId}/backdate`, { minutes });
  }

  /** Ages the undelivered notifications of `email`, then runs the job that emails them. */
  async backdateNotifications(email: string, seconds: number): Promise<void> {
    await this.http.post('/tools/notifications/backdate', { email, seconds });
  }
}
