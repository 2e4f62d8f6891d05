import type { Scenario } from '../scenario.types';
import {
  capture,
  close,
  failCallable,
  goOffline,
  press,
  selectTab,
  stallCallable,
} from '../steps';

const openProfile = selectTab('navigation.tabs.Profile.title');

export const BUSINESS_SCENARIOS: Record<string, Scenario> = {
  business: {
    account: 'business',
    steps: [
      selectTab('navigation.tabs.MyPackages.title'),
      capture('postedPackages', 'business'),
      press('packages.reminder.title'),
      capture('weeklyReminder'),
      close,
      openProfile,
      press('profile.links.businessReport'),
      capture('businessReport'),
      selectTab('report.modes.year'),
      capture('businessReport', 'year'),
      selectTab('report.modes.custom'),
      capture('businessReport', 'custom'),
      selectTab('report.modes.year'),
      press('report.previousPeriod'),
      press('report.previousPeriod'),
      capture('businessReport', 'empty'),
      failCallable('getBusinessReport'),
      selectTab('report.modes.quarter'),
      capture('businessReport', 'error'),
      stallCallable('getBusinessReport'),
      press('report.previousPeriod'),
      capture('businessReport', 'loading'),
      goOffline,
      press('report.previousPeriod'),
      capture('businessReport', 'offline'),
    ],
  },
};
