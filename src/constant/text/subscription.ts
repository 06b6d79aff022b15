import { formatCount } from './plural';

export const subscription = {
  title: 'Subscription',
  formatDaysLeft: (dayCount: number) => `${formatCount(dayCount, 'day')} left`,
  trialPrefix: 'Trial · ',
  statuses: { active: 'Active', expired: 'Ended', unverified: 'Not confirmed' },
  plans: {
    annual: { name: 'Annual', title: 'Annual plan', period: 'year' },
    monthly: { name: 'Monthly', title: 'Monthly plan', period: 'month' },
  },
  formatPeriod: (period: string) => `per ${period}`,
  trialTitle: 'Free trial',
  trialSubtitle: 'All features',
  dateLabels: {
    ends: 'Ends',
    ended: 'Ended',
    renews: 'Renews',
    paidThrough: 'Paid through',
  },
  seePlans: 'See plans',
  changePlan: 'Change plan',
  manage: 'Manage subscription',
  restore: 'Restore',
  restored: 'Your subscription is restored.',
  nothingToRestore: 'We found no active subscription for this account.',
  activated: 'You’re subscribed. Thank you!',
  readableHint: 'Your records stay readable without a subscription.',
  paywall: {
    title: 'Keep your evenings\u00a0free.',
    unverifiedTitle: 'Let’s check your\u00a0plan.',
    messages: {
      trialEnded:
        'Your free trial has ended. Your records stay readable. Subscribe to keep adding to them.',
      planEnded:
        'Your subscription has ended. Your records stay readable. Subscribe to keep adding to them.',
      trial: 'Subscribe now, and keep everything after your trial ends.',
      active: 'Choose the plan that suits you.',
      unverified:
        'Your records stay readable, and a visit under way can be finished.',
    },
    features: {
      notes: 'Dictated SOAP notes',
      routes: 'Traffic-aware route planning',
      mileage: 'GPS mileage, PDF and CSV export',
      team: 'Team messages and shared patients',
    },
    planGroup: 'Plan',
    formatSaving: (percent: number) => `Save ${percent}%`,
    currentPlan: 'Current',
    formatMonthlyPrice: (price: string) => `${price} a month`,
    billedMonthly: 'Billed each month',
    formatSubscribe: (price: string, period: string) =>
      `Subscribe for ${price} a ${period}`,
    footnote: 'Reading, sync and export always work.',
    isCurrentPlan: 'This is your plan',
    unverified: {
      title: 'We can’t confirm your subscription',
      message:
        'It hasn’t been checked for over 3 days. Connect to the internet to start new work.',
    },
    plansUnavailable: {
      title: 'Plans aren’t loaded yet',
      message: 'Connect to the internet to see them.',
    },
    checkAgain: 'Check again',
    checkoutOpened: {
      title: 'Finish in your browser',
      message:
        'Your plan starts once the payment is confirmed. If it hasn’t, tap Restore.',
    },
    noCheckout: {
      title: 'How to subscribe',
      message:
        'Ask your Curbnote administrator to add a plan to your account, then tap Restore. You haven’t been charged.',
    },
  },
};
