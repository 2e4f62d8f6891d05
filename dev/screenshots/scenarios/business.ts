import type { Scenario } from '../scenario.types';
import {
  captureScreen,
  closeSheet,
  failCallable,
  goBack,
  goOffline,
  pressControl,
  selectTab,
  stallCallable,
} from '../steps';

const openProfile = selectTab('navigation.tabs.Profile.title');

export const BUSINESS_SCENARIOS: Record<string, Scenario> = {
  business: {
    account: 'business',
    steps: [
      selectTab('navigation.tabs.MyPackages.title'),
      captureScreen('postedPackages', 'business'),
      pressControl('packages.reminder.title'),
      captureScreen('weeklyReminder'),
      closeSheet,
      openProfile,
      captureScreen('profile', 'business'),
      pressControl('profile.edit.title'),
      captureScreen('editProfile', 'business'),
      failCallable('updateProfile'),
      pressControl('common.actions.save'),
      captureScreen('editProfile', 'error'),
      goBack,
      pressControl('profile.links.businessReport'),
      captureScreen('businessReport'),
      selectTab('report.modes.year'),
      captureScreen('businessReport', 'year'),
      selectTab('report.modes.custom'),
      captureScreen('businessReport', 'custom'),
      selectTab('report.modes.year'),
      pressControl('report.previousPeriod'),
      pressControl('report.previousPeriod'),
      captureScreen('businessReport', 'empty'),
      failCallable('getBusinessReport'),
      selectTab('report.modes.quarter'),
      captureScreen('businessReport', 'error'),
      stallCallable('getBusinessReport'),
      pressControl('report.previousPeriod'),
      captureScreen('businessReport', 'loading'),
      goOffline,
      pressControl('report.previousPeriod'),
      captureScreen('businessReport', 'offline'),
    ],
  },
  quarterlyReport: {
    account: 'business',
    steps: [
      openProfile,
      pressControl('profile.links.businessReport'),
      selectTab('report.modes.quarter'),
      captureScreen('businessReport', 'quarter'),
    ],
  },
};
