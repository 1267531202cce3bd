import type { RuleChangeBody } from '../../src/types/api.generated';
import type { ApiUser } from './ApiUser';

/** Arranges the rules that need both partners: Alex proposes and Sam confirms. */
export class ApiCouple {
  private constructor(
    readonly alex: ApiUser,
    readonly sam: ApiUser,
  ) {}

  static async pairUsers(alex: ApiUser, sam: ApiUser, currency: string): Promise<ApiCouple> {
    await sam.joinCouple(await alex.createCouple(currency));
    await alex.markNotificationsRead();
    return new ApiCouple(alex, sam);
  }

  /** Leaves neither partner with an unread notification. */
  async applyRuleChange(body: RuleChangeBody): Promise<void> {
    await this.sam.decideRuleChange(await this.alex.proposeRuleChange(body), 'confirm');
    await Promise.all([this.alex.markNotificationsRead(), this.sam.markNotificationsRead()]);
  }

  setApprovalLimit(approvalLimitMinor: number): Promise<void> {
    return this.applyRuleChange({ kind: 'limit', payload: { approvalLimitMinor } });
  }

  async setAlwaysAsk(categoryName: string): Promise<void> {
    const categoryId = await this.alex.getCategoryId(categoryName);
    await this.applyRuleChange({ kind: 'always_ask', payload: { categoryId, alwaysAsk: true } });
  }

  addAgreement(text: string): Promise<void> {
    return this.applyRuleChange({ kind: 'agreement_add', payload: { text } });
  }
}
