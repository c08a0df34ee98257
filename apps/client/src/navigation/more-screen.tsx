import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useMember } from "../data/member";
import { OptionRow } from "../ui/option-row";
import { Screen } from "../ui/screen";
import { Section } from "../ui/section";
import { getMenu } from "./menu";
import { isTabName } from "./routes";
import { useNavigator } from "./use-navigator";

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const { email, company, permissions } = useMember();
  const groups = getMenu(permissions).flatMap(({ titleKey, items }) => {
    const itemsWithoutTab = items.filter((item) => !isTabName(item.screen));
    return titleKey && itemsWithoutTab.length > 0 ? [{ titleKey, items: itemsWithoutTab }] : [];
  });

  return (
    <Screen title={company.name} subtitle={email}>
      {groups.map(({ titleKey, items }) => (
        <Section key={titleKey} title={t(titleKey)}>
          {items.map(({ screen, labelKey, icon }) => (
            <OptionRow
              key={screen}
              icon={icon}
              label={t(labelKey)}
              onPress={() => navigator.open({ screen })}
            />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
