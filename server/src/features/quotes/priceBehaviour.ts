import { canPriceUse, priceUnits, priceUses } from '@soleboard/core/quotes/priceUses';
import { difference } from 'lodash-es';
import { createRuleError } from '../../http/errors';
import type { RecordBehaviour } from '../../records/behaviour';

export const priceBehaviour: RecordBehaviour<'prices'> = {
  async prepareWrite(transaction, { id, input }) {
    const invalidUse = input.uses.find((use) => !canPriceUse(input.unit, use));
    if (invalidUse) {
      const message = `${priceUses[invalidUse].label} cannot be priced ${priceUnits[input.unit].label} from a drawing.`;
      throw createRuleError('unitMismatch', message, { fields: { unit: message } });
    }
    for (const other of await transaction.list('prices')) {
      const uses = difference(other.uses, input.uses);
      if (other.id !== id && uses.length < other.uses.length) await transaction.update('prices', other.id, { uses });
    }
  },
};
