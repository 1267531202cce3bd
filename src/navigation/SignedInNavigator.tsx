import { NavigationContainer } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { CategoryFilterSheet } from '../screens/History/CategoryFilterSheet';
import { MonthFilterSheet } from '../screens/History/MonthFilterSheet';
import { PastHistoryScreen } from '../screens/History/PastHistoryScreen';
import { NewRequestScreen } from '../screens/NewRequest/NewRequestScreen';
import { CreateCoupleScreen } from '../screens/Pairing/CreateCoupleScreen';
import { CurrencyPickerScreen } from '../screens/Pairing/CurrencyPickerScreen';
import { JoinCoupleScreen } from '../screens/Pairing/JoinCoupleScreen';
import { PairingScreen } from '../screens/Pairing/PairingScreen';
import { PhotoScreen } from '../screens/RequestDetail/PhotoScreen';
import { RequestDetailScreen } from '../screens/RequestDetail/RequestDetailScreen';
import { PauseSheet } from '../screens/RequestDetail/sheets/PauseSheet';
import { QuestionSheet } from '../screens/RequestDetail/sheets/QuestionSheet';
import { RespondSheet } from '../screens/RequestDetail/sheets/RespondSheet';
import { WithdrawSheet } from '../screens/RequestDetail/sheets/WithdrawSheet';
import { RuleChangeScreen } from '../screens/RuleChange/RuleChangeScreen';
import { AddAgreementSheet } from '../screens/Rules/sheets/AddAgreementSheet';
import { AddCategorySheet } from '../screens/Rules/sheets/AddCategorySheet';
import { ArchiveCategorySheet } from '../screens/Rules/sheets/ArchiveCategorySheet';
import { ChangeLimitSheet } from '../screens/Rules/sheets/ChangeLimitSheet';
import { RemoveAgreementSheet } from '../screens/Rules/sheets/RemoveAgreementSheet';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { AppearanceSheet } from '../screens/Settings/sheets/AppearanceSheet';
import { DeleteAccountSheet } from '../screens/Settings/sheets/DeleteAccountSheet';
import { EditNameSheet } from '../screens/Settings/sheets/EditNameSheet';
import { LeaveCoupleSheet } from '../screens/Settings/sheets/LeaveCoupleSheet';
import { SignOutSheet } from '../screens/Settings/sheets/SignOutSheet';
import type { CoupleStatus } from '../types/api.generated';
import { DeepLinkHandler } from './DeepLinkHandler';
import { screenOptions, Stack } from './stack';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';

interface SignedInNavigatorProps {
  /** Null while the user has no couple. */
  coupleStatus: CoupleStatus | null;
}

export function SignedInNavigator({ coupleStatus }: SignedInNavigatorProps): ReactElement {
  const theme = useNavigationTheme();
  const [isReady, setIsReady] = useState(false);
  const isPaired = coupleStatus === 'active';
  return (
    <NavigationContainer theme={theme} onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={screenOptions.default}>
        {coupleStatus === null ? (
          unpairedScreens
        ) : (
          <Stack.Screen name="Tabs" component={TabNavigator} />
        )}
        {isPaired ? pairedScreens : <Stack.Screen name="JoinCouple" component={JoinCoupleScreen} />}
        {historyScreens}
        {settingsScreens}
      </Stack.Navigator>
      {isReady && <DeepLinkHandler isPaired={isPaired} />}
    </NavigationContainer>
  );
}

const unpairedScreens = (
  <>
    <Stack.Screen name="Pairing" component={PairingScreen} />
    <Stack.Screen name="CreateCouple" component={CreateCoupleScreen} />
    <Stack.Screen name="CurrencyPicker" component={CurrencyPickerScreen} />
  </>
);

const pairedScreens = (
  <>
    <Stack.Screen name="NewRequest" component={NewRequestScreen} options={screenOptions.form} />
    <Stack.Screen name="RuleChange" component={RuleChangeScreen} />
    <Stack.Group screenOptions={screenOptions.sheet}>
      <Stack.Screen name="Respond" component={RespondSheet} />
      <Stack.Screen name="Pause" component={PauseSheet} />
      <Stack.Screen name="Question" component={QuestionSheet} />
      <Stack.Screen name="Withdraw" component={WithdrawSheet} />
      <Stack.Screen name="ChangeLimit" component={ChangeLimitSheet} />
      <Stack.Screen name="AddAgreement" component={AddAgreementSheet} />
      <Stack.Screen name="RemoveAgreement" component={RemoveAgreementSheet} />
      <Stack.Screen name="AddCategory" component={AddCategorySheet} />
      <Stack.Screen name="ArchiveCategory" component={ArchiveCategorySheet} />
    </Stack.Group>
  </>
);

// Available without a couple too, for the History of a past one.
const historyScreens = (
  <>
    <Stack.Screen name="PastHistory" component={PastHistoryScreen} />
    <Stack.Screen name="RequestDetail" component={RequestDetailScreen} />
    <Stack.Screen name="Photo" component={PhotoScreen} options={screenOptions.photo} />
    <Stack.Group screenOptions={screenOptions.sheet}>
      <Stack.Screen name="CategoryFilter" component={CategoryFilterSheet} />
      <Stack.Screen name="MonthFilter" component={MonthFilterSheet} />
    </Stack.Group>
  </>
);

const settingsScreens = (
  <>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Group screenOptions={screenOptions.sheet}>
      <Stack.Screen name="EditName" component={EditNameSheet} />
      <Stack.Screen name="Appearance" component={AppearanceSheet} />
      <Stack.Screen name="LeaveCouple" component={LeaveCoupleSheet} />
      <Stack.Screen name="SignOut" component={SignOutSheet} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountSheet} />
    </Stack.Group>
  </>
);
