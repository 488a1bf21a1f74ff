import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../design-system/theme';
import { useServices } from '../shared/context/contexts';
import { AutomationScreen } from '../view/screens/Automation/AutomationScreen';
import { CaseDetailScreen } from '../view/screens/CaseDetail/CaseDetailScreen';
import { ImportReviewScreen } from '../view/screens/ImportReview/ImportReviewScreen';
import { MissingCostsScreen } from '../view/screens/MissingCosts/MissingCostsScreen';
import { NotificationsScreen } from '../view/screens/Notifications/NotificationsScreen';
import { OrderMailScreen } from '../view/screens/OrderMail/OrderMailScreen';
import { ProductDetailScreen } from '../view/screens/ProductDetail/ProductDetailScreen';
import { PurchaseEditScreen } from '../view/screens/PurchaseEdit/PurchaseEditScreen';
import { PurchasesScreen } from '../view/screens/Purchases/PurchasesScreen';
import { ScannerScreen } from '../view/screens/Scanner/ScannerScreen';
import { SubscriptionScreen } from '../view/screens/Subscription/SubscriptionScreen';
import { TimeZoneScreen } from '../view/screens/TimeZone/TimeZoneScreen';
import type { StackRoutes } from './routes';
import { Tabs } from './Tabs';

const Stack = createStackNavigator<StackRoutes>();

export function SellerStack(): ReactNode {
  const { isDark } = useTheme();
  const { billing } = useServices();
  const animation = useReducedMotion() ? 'none' : 'slide_from_right';
  return (
    <NavigationContainer
      theme={isDark ? DarkTheme : DefaultTheme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation,
          cardStyle: { flex: 1 },
        }}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="MissingCosts" component={MissingCostsScreen} />
        <Stack.Screen
          name="ProductDetail"
          component={ProductDetailScreen}
          getId={({ params }) => params.id}
        />
        <Stack.Screen
          name="Scanner"
          component={ScannerScreen}
          options={{ animation: 'none' }}
        />
        <Stack.Screen name="Purchases" component={PurchasesScreen} />
        <Stack.Screen name="PurchaseEdit" component={PurchaseEditScreen} />
        <Stack.Screen name="ImportReview" component={ImportReviewScreen} />
        <Stack.Screen name="OrderMail" component={OrderMailScreen} />
        <Stack.Screen
          name="CaseDetail"
          component={CaseDetailScreen}
          getId={({ params }) => params.id}
        />
        <Stack.Screen name="Automation" component={AutomationScreen} />
        <Stack.Screen name="Notifications" component={NotificationsScreen} />
        <Stack.Screen name="TimeZone" component={TimeZoneScreen} />
        {billing && (
          <Stack.Screen name="Subscription">
            {() => <SubscriptionScreen billing={billing} />}
          </Stack.Screen>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
