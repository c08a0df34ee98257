import type { Permission } from "@iom/core/permissions";
import type { ParseKeys } from "i18next";
import type { IconShape } from "../ui/icon";
import {
  ArrowLeftRightIcon,
  BookOpenIcon,
  CalculatorIcon,
  CalendarIcon,
  ClipboardListIcon,
  ChartColumnIcon,
  ContainerIcon,
  FactoryIcon,
  FileTextIcon,
  HandCoinsIcon,
  HistoryIcon,
  HouseIcon,
  InboxIcon,
  LandmarkIcon,
  PackageIcon,
  PercentIcon,
  ReceiptTextIcon,
  RefreshCwIcon,
  SendIcon,
  SettingsIcon,
  ShipIcon,
  StoreIcon,
  TruckIcon,
  Undo2Icon,
  UsersIcon,
} from "../ui/icons";
import { canOpenRoute } from "./route-access";
import {
  getSectionPath,
  isTabName,
  ROUTE_PATHS,
  type RootRouteName,
  type RouteName,
  type TabName,
} from "./routes";

export interface MenuItem {
  screen: RootRouteName;
  labelKey: ParseKeys;
  icon: IconShape;
}

interface MenuGroup {
  titleKey?: ParseKeys;
  items: readonly MenuItem[];
}

/** The sidebar pins it under the other items, which scroll. */
export const SETTINGS_ITEM: MenuItem = {
  screen: "Settings",
  labelKey: "company.settings",
  icon: SettingsIcon,
};

/** The sidebar. On phones, the More tab lists the items that have no tab. */
const MENU: readonly MenuGroup[] = [
  { items: [{ screen: "Home", labelKey: "navigation.home", icon: HouseIcon }] },
  {
    titleKey: "navigation.buying",
    items: [
      { screen: "Imports", labelKey: "imports.title", icon: ShipIcon },
      { screen: "Containers", labelKey: "containers.title", icon: ContainerIcon },
      { screen: "Suppliers", labelKey: "suppliers.title", icon: FactoryIcon },
      { screen: "PaymentDrafts", labelKey: "navigation.menu.paymentDrafts", icon: SendIcon },
      { screen: "Rates", labelKey: "navigation.menu.rates", icon: ArrowLeftRightIcon },
    ],
  },
  {
    titleKey: "navigation.stock",
    items: [
      { screen: "Products", labelKey: "products.title", icon: PackageIcon },
      { screen: "StockCounts", labelKey: "navigation.menu.counts", icon: ClipboardListIcon },
      { screen: "Restock", labelKey: "navigation.menu.restock", icon: RefreshCwIcon },
    ],
  },
  {
    titleKey: "navigation.sales",
    items: [
      { screen: "Orders", labelKey: "orders.title", icon: InboxIcon },
      { screen: "Rounds", labelKey: "navigation.menu.rounds", icon: TruckIcon },
      { screen: "Quotes", labelKey: "sales.quote.list", icon: FileTextIcon },
      { screen: "Invoices", labelKey: "sales.invoice.list", icon: ReceiptTextIcon },
      { screen: "CreditNotes", labelKey: "sales.credit.list", icon: Undo2Icon },
      { screen: "Receivables", labelKey: "navigation.menu.receivables", icon: HandCoinsIcon },
      { screen: "Margins", labelKey: "margins.title", icon: ChartColumnIcon },
      { screen: "Stores", labelKey: "navigation.menu.stores", icon: StoreIcon },
      { screen: "PriceLists", labelKey: "pricing.title", icon: PercentIcon },
      { screen: "Catalogue", labelKey: "navigation.menu.catalogue", icon: BookOpenIcon },
    ],
  },
  {
    titleKey: "navigation.company",
    items: [
      { screen: "CashCalendar", labelKey: "cashCalendar.title", icon: CalendarIcon },
      { screen: "Bank", labelKey: "bank.title", icon: LandmarkIcon },
      { screen: "Accounting", labelKey: "navigation.menu.accounting", icon: CalculatorIcon },
      { screen: "Team", labelKey: "team.title", icon: UsersIcon },
      { screen: "Activity", labelKey: "navigation.menu.audit", icon: HistoryIcon },
      SETTINGS_ITEM,
    ],
  },
];

/** The menu without the screens that `permissions` cannot open. */
export function getMenu(permissions: readonly Permission[]): MenuGroup[] {
  return MENU.map(({ titleKey, items }) => ({
    titleKey,
    items: items.filter((item) => canOpenRoute(permissions, item.screen)),
  }));
}

export function isInMenu(name: string): boolean {
  return MENU.some(({ items }) => items.some((item) => item.screen === name));
}

/** The tab of the screen's group in the menu. */
export function getTabName(name: RouteName): TabName {
  const groups = MENU.map(({ items }) => items.map((item) => item.screen));
  const group = groups.find((screens) =>
    screens.some((screen) => ROUTE_PATHS[screen] === getSectionPath(name)),
  );
  return group?.find(isTabName) ?? "More";
}
