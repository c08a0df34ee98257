import type { PortalCompany } from "@iom/core/contract/links";
import type { LinkAddress, LinkKind } from "@iom/core/links";
import { common } from "@iom/core/locales/common";
import { errors } from "@iom/core/locales/errors";
import { addMessages } from "@iom/core/locales/i18n";
import { portal } from "@iom/core/locales/portal";
import type { ComponentType, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../ui/empty-state";
import { Link2OffIcon } from "../ui/icons";
import { QueryPlaceholder } from "../ui/query-placeholder";
import { Stack } from "../ui/stack";
import { useTheme } from "../ui/theme";
import { CataloguePortal } from "./catalogue/catalogue-portal";
import { useOfflineQuery } from "./offline-query";
import { LinkTokenContext } from "./portal-api";
import { PortalHeader } from "./portal-header";
import { LazyRoundPortal } from "./round/lazy-round-portal";
import { StorePortal } from "./store/store-portal";
import { ShopPrefetch } from "./store/use-shop-loader";

addMessages({ common, errors, portal });

const PAGES: Record<LinkKind, ComponentType<{ company: PortalCompany }>> = {
  catalogue: CataloguePortal,
  store: StorePortal,
  picker: ({ company }) => <LazyRoundPortal name="PickerPortal" roundId={company.roundId} />,
  driver: ({ company }) => <LazyRoundPortal name="DriverPortal" roundId={company.roundId} />,
};

interface PortalProps {
  link: LinkAddress;
  /** In the phone app, returns to the back office. */
  onClose?: () => void;
}

function PortalContent({ link, onClose }: PortalProps): ReactNode {
  const { t } = useTranslation();
  const { gutter } = useTheme();
  const query = useOfflineQuery("getPortal");
  const Page = PAGES[link.kind];
  const isInvalid = query.error?.code === "link_invalid";
  const hasOutbox = link.kind === "picker" || link.kind === "driver";
  const company = isInvalid ? undefined : query.data;

  return (
    <>
      {link.kind === "store" && !company && <ShopPrefetch />}
      <PortalHeader company={company} onClose={onClose} />
      <Stack role="main" grow style={!company && { paddingHorizontal: gutter }}>
        {isInvalid && (
          <EmptyState
            icon={Link2OffIcon}
            title={t("errors.link_invalid")}
            hint={t(hasOutbox ? "portal.invalidRoundHint" : "portal.invalidHint")}
          />
        )}
        {!isInvalid && (company ? <Page company={company} /> : <QueryPlaceholder query={query} />)}
      </Stack>
    </>
  );
}

/** What a link opens: the page of its kind, under the importer's name and logo. */
export function Portal(props: PortalProps): ReactNode {
  return (
    <LinkTokenContext value={props.link.token}>
      <PortalContent {...props} />
    </LinkTokenContext>
  );
}
