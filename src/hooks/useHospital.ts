import { useCurrentUser } from './useSession';
import { getToday } from '../utils/dates';
import { formatMoney } from '../utils/money';

interface MoneyFormat {
  /** "$1,500.00" */
  formatAmount: (amount: string) => string;
  /** "$1,500", for tiles and charts. */
  formatRoundedAmount: (amount: string) => string;
}

export function useMoneyFormat(): MoneyFormat {
  const { currency } = useCurrentUser().settings;
  return {
    formatAmount: (amount) => formatMoney(amount, currency, 2),
    formatRoundedAmount: (amount) => formatMoney(amount, currency, 0),
  };
}

/** Today's date in the hospital's time zone, as `YYYY-MM-DD`. */
export function useToday(): string {
  return getToday(useCurrentUser().settings.timeZone);
}
