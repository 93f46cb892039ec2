import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useAtomValue } from 'jotai';
import { use, type ReactElement } from 'react';

import type { RootStackParams, TabParams } from '../routes';
import { AnalysisScreen } from '../screens/analysis/AnalysisScreen';
import { CaseStudiesScreen } from '../screens/case-studies/CaseStudiesScreen';
import { CaseStudyScreen } from '../screens/case-study/CaseStudyScreen';
import { DisclaimerScreen } from '../screens/disclaimer/DisclaimerScreen';
import { WelcomeScreen } from '../screens/disclaimer/WelcomeScreen';
import { HistoricalCoverageScreen } from '../screens/historical-coverage/HistoricalCoverageScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LegalScreen } from '../screens/legal/LegalScreen';
import { NewBacktestScreen } from '../screens/new-backtest/NewBacktestScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { SavedSetupScreen } from '../screens/saved-setup/SavedSetupScreen';
import { SavedScreen } from '../screens/saved/SavedScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StrategyDeskScreen } from '../screens/strategy-desk/StrategyDeskScreen';
import { WhatIfDeskScreen } from '../screens/what-if-desk/WhatIfDeskScreen';
import { hasAcceptedDisclaimerAtom } from '../state/settings/settings';
import { ColorSchemeContext, useColors } from '../theme/theme-context';
import { renderWithErrorBoundary } from './ScreenErrorBoundary';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<RootStackParams>();
const Tabs = createBottomTabNavigator<TabParams>();

function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={renderWithErrorBoundary}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Saved" component={SavedScreen} />
      <Tabs.Screen name="CaseStudies" component={CaseStudiesScreen} />
    </Tabs.Navigator>
  );
}

export function RootNavigator(): ReactElement {
  const hasAcceptedDisclaimer = useAtomValue(hasAcceptedDisclaimerAtom);
  const { background } = useColors();
  const baseTheme = use(ColorSchemeContext) === 'dark' ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      onReady={hideSplashScreen}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
    >
      <Stack.Navigator
        // A full-screen back swipe on iOS would compete with the curve and the slider.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
        screenLayout={renderWithErrorBoundary}
      >
        {hasAcceptedDisclaimer ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Analysis" component={AnalysisScreen} />
            <Stack.Screen name="StrategyDesk" component={StrategyDeskScreen} />
            <Stack.Screen name="WhatIfDesk" component={WhatIfDeskScreen} />
            <Stack.Screen name="HistoricalCoverage" component={HistoricalCoverageScreen} />
            <Stack.Screen name="SavedSetup" component={SavedSetupScreen} />
            <Stack.Screen name="NewBacktest" component={NewBacktestScreen} />
            <Stack.Screen name="CaseStudy" component={CaseStudyScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
            <Stack.Screen name="Legal" component={LegalScreen} />
            {/* Not a modal: iOS cannot present the interrupted action's sheet while one closes. */}
            <Stack.Screen
              name="Paywall"
              component={PaywallScreen}
              options={{ animation: 'slide_from_bottom' }}
            />
          </>
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
