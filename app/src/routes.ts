import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccessRequest } from './state/entitlement/gate';
import type { PriceTarget } from './state/model/target';
import type { PromptInterpretation } from './state/prompt/resolve-prompt';
import type { CaseStudy } from './storage/case-studies';
import type { Setup } from './storage/setups';

export type TabParams = {
  Home: undefined;
  Saved: undefined;
  CaseStudies: undefined;
};

export type RootStackParams = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Analysis: {
    symbol: string;
    horizonDays?: number;
    target?: PriceTarget;
    interpretation?: PromptInterpretation;
  };
  StrategyDesk: { symbol: string; horizonDays: number };
  WhatIfDesk: { symbol: string; horizonDays: number; target?: PriceTarget };
  HistoricalCoverage: { symbol: string; horizonDays: number };
  SavedSetup: { setup: Setup };
  NewBacktest: undefined;
  /** The case study need not be stored. */
  CaseStudy: { caseStudy: CaseStudy };
  Paywall: { request?: AccessRequest };
  Settings: undefined;
  Disclaimer: undefined;
  Legal: { document: 'terms' | 'privacy' };
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types useNavigation by declaration merging
    interface RootParamList extends RootStackParams {}
  }
}
