import type { CountedIn, MissingCost, Purchase } from '@margenfox/contract';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';

/** As much of a product as Purchase Edit shows. */
export type KnownProduct = Pick<
  MissingCost,
  'asin' | 'title' | 'imageUrl' | 'packSize'
>;

/** What a new purchase starts with. */
export interface PurchaseDraft {
  source: 'manual' | 'calculator';
  identifier?: string;
  product?: KnownProduct;
  unitCostNet?: string;
  /** The price as typed, if that was with VAT. The net cost then follows the VAT rate. */
  grossPrice?: string;
  vatRate?: string;
  countedIn?: CountedIn;
  quantity?: number;
  /** The day of the earliest sale or loss that still lacks a price. */
  uncostedSince?: string;
}

/** A code that the scanner hands back to the screen that opened it. */
export interface Scan {
  code: string;
}

export type TabRoutes = {
  Overview: undefined;
  Products: undefined;
  /** A scan with an empty code clears the calculator for the next item. */
  Calculator: { scan?: Scan } | undefined;
  Cases: undefined;
  More: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  MissingCosts: undefined;
  ProductDetail: { id: string };
  Scanner: { openedBy: 'Calculator' | 'PurchaseEdit' };
  Purchases: undefined;
  PurchaseEdit: { purchase?: Purchase; draft?: PurchaseDraft; scan?: Scan };
  ImportReview: { id: string; repeated?: boolean };
  OrderMail: undefined;
  CaseDetail: { id: string };
  Automation: undefined;
  Notifications: undefined;
  TimeZone: undefined;
  Subscription: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = StackScreenProps<
  StackRoutes,
  Name
>;

export type TabProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackScreenProps<StackRoutes>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
