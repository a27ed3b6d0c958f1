import type { IconName } from '@/components/common';
import type { Tone } from '@/theme';
import type { WalletKind } from '@soleboard/core/records/wallet/walletItem';

export const kindOptions: Record<WalletKind, { icon: IconName; tone: Tone; hint: string; commonTitles: string[] }> = {
  insurance: {
    icon: 'shield-check-outline',
    tone: 'info',
    hint: 'Liability, all risks and fleet cover',
    commonTitles: ['Public liability', 'Employers’ liability', 'Contractors’ all risks', 'Motor fleet'],
  },
  accreditation: {
    icon: 'certificate-outline',
    tone: 'hire',
    hint: 'Trade bodies and safety schemes',
    commonTitles: ['NASC membership', 'CHAS', 'Constructionline', 'SafeContractor'],
  },
  card: {
    icon: 'card-account-details-outline',
    tone: 'good',
    hint: 'Entered once, for here and the training matrix',
    commonTitles: [],
  },
};
