import type { IconName } from '@/components/common';
import type { Tone } from '@/theme';
import type { MoneyListName } from './items/moneyLists';

interface MoneyView {
  label: string;
  /** The caption of the list's total. A list of mixed amounts has no total. */
  total?: { prefix: string; noun: string };
  empty: { icon: IconName; tone: Tone; title: string; message: string };
}

/** In tab order. */
export const moneyViews: Record<MoneyListName, MoneyView> = {
  todo: {
    label: 'To do',
    empty: {
      icon: 'receipt-text-check-outline',
      tone: 'good',
      title: 'Nothing to bill or chase',
      message: 'Accepted quotes, extra hire weeks and unpaid invoices appear here.',
    },
  },
  unpaid: {
    label: 'Unpaid',
    total: { prefix: 'Unpaid on', noun: 'invoice' },
    empty: {
      icon: 'receipt-text-check-outline',
      tone: 'good',
      title: 'No unpaid invoices',
      message: 'An invoice stays here until it is paid in full.',
    },
  },
  overdue: {
    label: 'Overdue',
    total: { prefix: 'Overdue on', noun: 'invoice' },
    empty: {
      icon: 'clock-check-outline',
      tone: 'good',
      title: 'Nothing is overdue',
      message: 'An unpaid invoice appears here the day after it is due.',
    },
  },
  part: {
    label: 'Part-paid',
    total: { prefix: 'Still owed on', noun: 'invoice' },
    empty: {
      icon: 'circle-half-full',
      tone: 'warning',
      title: 'No part-paid invoices',
      message: 'An invoice appears here when some of it has been paid.',
    },
  },
  quotes: {
    label: 'To invoice',
    total: { prefix: 'To invoice on', noun: 'accepted quote' },
    empty: {
      icon: 'file-sign',
      tone: 'good',
      title: 'No quotes to invoice',
      message: 'A quote appears here once the client accepts it.',
    },
  },
  hire: {
    label: 'Hire weeks',
    total: { prefix: 'Extra hire on', noun: 'job' },
    empty: {
      icon: 'calendar-clock',
      tone: 'hire',
      title: 'No hire weeks to invoice',
      message: 'A job appears here once a whole week has passed beyond its included hire.',
    },
  },
  paid: {
    label: 'Paid',
    total: { prefix: 'Settled on', noun: 'invoice' },
    empty: {
      icon: 'cash-check',
      tone: 'good',
      title: 'No paid invoices yet',
      message: 'Record each payment on its invoice as the money arrives.',
    },
  },
  all: {
    label: 'All',
    empty: {
      icon: 'receipt-text-outline',
      tone: 'warning',
      title: 'No invoices yet',
      message: 'An accepted quote becomes an invoice in one tap. You can also raise one without a quote.',
    },
  },
};

export const moneyViewNames = Object.keys(moneyViews) as MoneyListName[];
