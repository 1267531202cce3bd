import type { RequestAction, TransitionBody } from '../../src/types/api.generated';
import { captureScreen } from '../support/capture';
import { test } from '../support/fixtures';
import { sampleCompromise, sampleRequests } from '../support/sceneData';

type Step = [actor: 'alex' | 'sam', action: RequestAction, fields?: Partial<TransitionBody>];

const proposeCompromise: Step = ['sam', 'propose_compromise', sampleCompromise];
const pause: Step = ['sam', 'pause', { durationHours: 24, note: 'Let’s sleep on it.' }];

const scenes: Record<string, [keyof typeof sampleRequests, ...Step[]]> = {
  pending: ['headphones'],
  compromise: ['chair', proposeCompromise],
  'compromise-accepted': ['chair', proposeCompromise, ['alex', 'accept_compromise']],
  'compromise-paused': ['chair', proposeCompromise, ['alex', 'pause', { durationHours: 1 }]],
  paused: ['trip', pause],
  'auto-approved': ['market'],
  approved: ['dinner', ['sam', 'approve']],
  conditions: ['bike', ['sam', 'approve_with_conditions', { note: 'After payday' }]],
  bought: ['trip', pause, ['alex', 'resume'], ['sam', 'approve'], ['alex', 'mark_bought']],
  declined: ['boots', ['sam', 'decline', { note: 'Not this month' }]],
  withdrawn: ['headphones', ['alex', 'withdraw']],
};

for (const [name, [sampleName, ...steps]] of Object.entries(scenes)) {
  test(name, async ({ couple, openPhone }) => {
    await couple.setApprovalLimit(5000);
    const request = await couple.alex.createRequest(sampleRequests[sampleName]);
    for (const [actor, action, fields] of steps) {
      await couple[actor].transitionRequest(request, action, fields);
    }
    const deepLink = `twoyes://requests/${request.id}`;
    await captureScreen(
      await openPhone(couple.alex, { deepLink }),
      `${name}-requester`,
      /^You asked/,
    );
    await captureScreen(
      await openPhone(couple.sam, { deepLink }),
      `${name}-responder`,
      /^Alex asked/,
    );
  });
}
