import assert from 'node:assert';
import { readFileSync } from 'node:fs';
import { DevelopmentServer } from '../../dev/server/DevelopmentServer';
import type { Credentials } from '../../src/libs/session/credentials';
import type {
  CreateRequestBody,
  PurchaseRequest,
  PurchaseRequestDetail,
  RequestAction,
  RuleChange,
  RuleChangeBody,
  TransitionBody,
} from '../../src/types/api.generated';
import { createApiClient, readBody, type ApiClient } from './apiClient';
import { buildClientHeaders, buildUniqueEmail } from './identities';
import { SAMPLE_PHOTO_PATH } from './samplePhoto';

type RequestFields = Partial<Omit<CreateRequestBody, 'categoryId'>> & { categoryName?: string };

type TransitionFields = Omit<TransitionBody, 'action' | 'version'>;

function buildRequestParams(request: { id: string }) {
  return { path: { request_id: request.id } };
}

/** A signed-in user who acts through the API, to arrange data or to play the other partner. */
export class ApiUser {
  private constructor(
    readonly name: string,
    readonly email: string,
    readonly credentials: Credentials,
    readonly api: ApiClient,
  ) {}

  static async signUp(previewUrl: string, name: string): Promise<ApiUser> {
    const email = buildUniqueEmail(name);
    const headers = buildClientHeaders();
    const credentials = await new DevelopmentServer(previewUrl, headers).signIn(email);
    const api = createApiClient(`${previewUrl}/api`, {
      ...headers,
      Authorization: `Bearer ${credentials.token}`,
    });
    return new ApiUser(name, email, credentials, api);
  }

  /** Returns the invite code. */
  async createCouple(currency = 'USD'): Promise<string> {
    const body = { displayName: this.name, currency };
    const { invite } = await readBody(this.api.POST('/couples', { body }));
    assert(invite, 'The new couple has no invite');
    return invite.code;
  }

  async joinCouple(code: string): Promise<void> {
    await this.api.POST('/couples/join', { body: { displayName: this.name, code } });
  }

  async getCategoryId(categoryName: string): Promise<string> {
    const { categories } = await readBody(this.api.GET('/rules'));
    const category = categories.find(({ name }) => name === categoryName);
    assert(category, `The couple has no category named ${categoryName}`);
    return category.id;
  }

  proposeRuleChange(body: RuleChangeBody): Promise<Pick<RuleChange, 'id'>> {
    return readBody(this.api.POST('/rule-changes', { body }));
  }

  async decideRuleChange(
    ruleChange: { id: string },
    decision: 'confirm' | 'decline' | 'withdraw',
  ): Promise<void> {
    await this.api.POST(`/rule-changes/{rule_change_id}/${decision}`, {
      params: { path: { rule_change_id: ruleChange.id } },
    });
  }

  async createRequest({
    categoryName = 'Home',
    ...fields
  }: RequestFields = {}): Promise<PurchaseRequestDetail> {
    const categoryId = await this.getCategoryId(categoryName);
    const body = { title: 'Armchair', amountMinor: 24_900, categoryId, ...fields };
    return readBody(this.api.POST('/requests', { body }));
  }

  getRequest(request: { id: string }): Promise<PurchaseRequestDetail> {
    return readBody(
      this.api.GET('/requests/{request_id}', { params: buildRequestParams(request) }),
    );
  }

  async listOpenRequests(): Promise<PurchaseRequest[]> {
    const page = await readBody(
      this.api.GET('/requests', { params: { query: { state: 'open' } } }),
    );
    return page.items;
  }

  /** Applies `action` to the current version of `request`. */
  async transitionRequest(
    request: { id: string },
    action: RequestAction,
    fields?: TransitionFields,
  ): Promise<PurchaseRequestDetail> {
    const { version } = await this.getRequest(request);
    return readBody(
      this.api.POST('/requests/{request_id}/transition', {
        params: buildRequestParams(request),
        body: { action, version, ...fields },
      }),
    );
  }

  async addComment(request: { id: string }, note: string): Promise<void> {
    await this.api.POST('/requests/{request_id}/comments', {
      params: buildRequestParams(request),
      body: { note },
    });
  }

  async uploadPhoto(request: { id: string }): Promise<void> {
    await this.api.PUT('/requests/{request_id}/photo', {
      params: buildRequestParams(request),
      headers: { 'Content-Type': 'image/jpeg' },
      body: SAMPLE_PHOTO_PATH,
      bodySerializer: imagePath => readFileSync(imagePath),
    });
  }

  async markNotificationsRead(): Promise<void> {
    const { items } = await readBody(this.api.GET('/notifications'));
    await this.api.POST('/notifications/read', { body: { ids: items.map(({ id }) => id) } });
  }
}
