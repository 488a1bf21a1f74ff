import type { NotificationTarget } from '@margenfox/contract';
import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { usePush } from '../hooks/usePush';
import { CalculatorScreen } from '../view/screens/Calculator/CalculatorScreen';
import { CasesScreen } from '../view/screens/Cases/CasesScreen';
import { MoreScreen } from '../view/screens/More/MoreScreen';
import { OverviewScreen } from '../view/screens/Overview/OverviewScreen';
import { ProductsScreen } from '../view/screens/Products/ProductsScreen';
import { FloatingTabBar } from './FloatingTabBar';
import type { ScreenProps, TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <FloatingTabBar {...props} />;
}

export function Tabs({ navigation }: ScreenProps<'Tabs'>): ReactNode {
  function openTarget({ caseId, productId }: NotificationTarget): void {
    if (caseId) {
      navigation.navigate('CaseDetail', { id: caseId });
    } else if (productId) {
      navigation.navigate('ProductDetail', { id: productId });
    } else {
      navigation.navigate('Tabs', { screen: 'Overview' }, { pop: true });
    }
  }
  usePush(openTarget);

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Overview" component={OverviewScreen} />
      <Tab.Screen name="Products" component={ProductsScreen} />
      <Tab.Screen name="Calculator" component={CalculatorScreen} />
      <Tab.Screen name="Cases" component={CasesScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
