import type { OutputOf } from "@iom/core/contract/api";
import { ROUND_LINK_KINDS, type Round } from "@iom/core/contract/rounds";
import { canCreateRoundLink } from "@iom/core/lifecycles/round-lifecycle";
import { LIMITS } from "@iom/core/limits";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useCanCall, useDisabledReason } from "../../data/member";
import { useQuery } from "../../data/use-query";
import { writes } from "../../data/writes";
import { Button } from "../../ui/button";
import { PlusIcon, QrCodeIcon } from "../../ui/icons";
import { Section } from "../../ui/section";
import { Row } from "../../ui/stack";
import { Caption } from "../../ui/text";
import { LinkPanel } from "../links/link-panel";
import { QrCodeDialog } from "../links/qr-code-dialog";

function RoundLink({ id, kind, url }: OutputOf<"listRoundLinks">[number]): ReactNode {
  const { t } = useTranslation();
  const [isQrCodeOpen, setIsQrCodeOpen] = useState(false);
  const qrCodeAction = {
    label: t("storeLinks.qrCode"),
    icon: QrCodeIcon,
    onPress: () => setIsQrCodeOpen(true),
  };
  return (
    <>
      <LinkPanel id={id} url={url} actions={[qrCodeAction]} />
      {isQrCodeOpen && (
        <QrCodeDialog
          title={t(`rounds.link.${kind}`)}
          hint={t("rounds.qrHint")}
          url={url}
          onClose={() => setIsQrCodeOpen(false)}
        />
      )}
    </>
  );
}

export function RoundLinks({ round }: { round: Round }): ReactNode {
  const { id } = round;
  const { t } = useTranslation();
  const { data: links } = useQuery("listRoundLinks", useCanCall("listRoundLinks") ? { id } : null);
  const disabledReason = useDisabledReason("replaceRoundLink");
  if (!links) return null;

  return ROUND_LINK_KINDS.map((kind) => {
    const link = links.find((candidate) => candidate.kind === kind);
    if (!link && !canCreateRoundLink(round, kind)) return null;
    return (
      <Section key={kind} title={t(`rounds.link.${kind}`)} isPadded>
        {link ? (
          <RoundLink {...link} />
        ) : (
          <Row>
            <Button
              label={t("rounds.newLink")}
              icon={PlusIcon}
              disabledReason={disabledReason}
              onPress={() => writes.replaceRoundLink({ id, kind })}
            />
          </Row>
        )}
        <Caption>{t("rounds.linkHint", { hours: LIMITS.roundLinkHours })}</Caption>
      </Section>
    );
  });
}
