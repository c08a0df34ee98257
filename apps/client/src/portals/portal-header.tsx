import type { PortalCompany } from "@iom/core/contract/links";
import { LANGUAGE_NAMES } from "@iom/core/language";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { chooseLanguage } from "../data/language";
import { setPageTitle } from "../platform/page";
import { IconButton } from "../ui/button";
import { LanguagesIcon, MailIcon, PhoneIcon, XIcon } from "../ui/icons";
import { Picture } from "../ui/picture";
import { Row, Stack } from "../ui/stack";
import { Text } from "../ui/text";
import { createStyles, SPACE } from "../ui/theme";
import { callPhone, composeEmail } from "./contact-links";
import { usePortalImage } from "./portal-api";

function CompanyIdentity({ company }: { company: PortalCompany }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { companyName, phone, email } = company;
  const logo = usePortalImage(company.logoFileKey);
  useEffect(() => setPageTitle(companyName), [companyName]);

  return (
    <>
      {logo && <Picture source={logo} fit="contain" style={styles.logo} />}
      <Stack grow>
        <Text variant="title" numberOfLines={2} style={styles.name}>
          {companyName}
        </Text>
      </Stack>
      {phone !== null && (
        <IconButton
          label={t("portal.call", { phone })}
          icon={PhoneIcon}
          onPress={() => callPhone(phone)}
        />
      )}
      {email !== null && (
        <IconButton
          label={t("portal.write", { email })}
          icon={MailIcon}
          onPress={() => composeEmail(email)}
        />
      )}
    </>
  );
}

interface PortalHeaderProps {
  company: PortalCompany | undefined;
  onClose?: () => void;
}

export function PortalHeader({ company, onClose }: PortalHeaderProps): ReactNode {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const otherLanguage = i18n.language === "fr" ? "en" : "fr";
  return (
    <Row role="banner" justify="flex-end" style={styles.header}>
      {company && <CompanyIdentity company={company} />}
      <IconButton
        label={LANGUAGE_NAMES[otherLanguage]}
        icon={LanguagesIcon}
        onPress={() => void chooseLanguage(otherLanguage)}
      />
      {onClose && <IconButton label={t("common.close")} icon={XIcon} onPress={onClose} />}
    </Row>
  );
}

const useStyles = createStyles(({ gutter, isWide }) => ({
  header: { minHeight: isWide ? 92 : 64, paddingLeft: gutter, paddingRight: gutter - SPACE.sm },
  // White in dark mode too: a logo is drawn for paper.
  logo: {
    height: isWide ? 48 : 36,
    aspectRatio: 1.75,
    marginRight: SPACE.md,
    backgroundColor: "white",
  },
  name: isWide ? {} : { fontSize: 18, lineHeight: 22 },
}));
