import { collectMediaKeys } from '@soleboard/core/records/mediaKeys';
import { ALL_ROLES } from '@soleboard/core/records/roles';
import { safetyDocDefinition } from '@soleboard/core/records/safety/safetyDoc';
import { isDisposal } from '@soleboard/core/safety/forms/defect';
import { safetyForms } from '@soleboard/core/safety/forms/registry';
import { isStanding } from '@soleboard/core/safety/safetyDoc';
import { findSigningErrors, readAnswers } from '@soleboard/core/safety/validation';
import { isEmpty } from 'lodash-es';
import { getUser } from '../../auth/authentication';
import type { Api } from '../../http/api';
import { createInvalidError, createRuleError } from '../../http/errors';
import { assertMediaVisible } from '../../media/access';
import { registerRecordAction } from '../../records/actions';
import { appendToSignedDoc } from './signing';

export function registerFollowUpRoute(api: Api): void {
  registerRecordAction(api, {
    collection: 'safetyDocs',
    action: 'follow-up',
    summary: 'Add the review of a POWRA, or close out a defect, accident or near miss',
    roles: ALL_ROLES,
    body: safetyDocDefinition.input.pick({ data: true }),
    async run(transaction, record, body, request) {
      const user = getUser(request);
      const { followUp } = safetyForms[record.kind];
      if (!followUp) throw createRuleError('noFollowUp', 'This type of document has no review or close-out.');
      if (!isStanding(record)) {
        throw createRuleError('notSigned', 'This document is a draft or void, so nothing can be added to it.');
      }
      if (record.followUp) throw createRuleError('alreadyFollowedUp', `${record.followUp.name} has already done this.`);
      const errors = findSigningErrors(followUp.questions, body.data, transaction.today);
      if (!isEmpty(errors)) throw createInvalidError(errors);

      const data = readAnswers(followUp.questions, body.data);
      await assertMediaVisible(transaction, { user }, collectMediaKeys(data));
      await appendToSignedDoc(transaction, record, {
        followUp: { data, name: user.name, recordedAt: transaction.now },
      });
      if (record.equipmentItemId && isDisposal(data.resolution)) {
        await transaction.update('equipmentItems', record.equipmentItemId, { retiredOn: String(data.date) });
      }
    },
  });
}
