import type { Notation, NotationQuestion } from "@iom/reader/tabular/notation";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Action } from "../../ui/action";
import { Button } from "../../ui/button";
import { Section } from "../../ui/section";
import { Row } from "../../ui/stack";
import { Text } from "../../ui/text";
import { useFormatter } from "../../ui/use-formatter";

interface QuestionProps {
  question: NotationQuestion;
  onAnswer: (answer: Notation) => Promise<void>;
}

/** Asks what the file leaves ambiguous, by showing what each answer would make of one cell. */
export function NotationQuestionView({ question, onAnswer }: QuestionProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const answers: Action[] =
    question.kind === "dateOrder"
      ? (["dayFirst", "monthFirst"] as const).map((dateOrder) => ({
          label: formatter.formatDate(question.readings[dateOrder]),
          onPress: () => onAnswer({ dateOrder }),
        }))
      : ([".", ","] as const).map((decimalMark) => ({
          label: formatter.formatNumber(question.readings[decimalMark], 2),
          onPress: () => onAnswer({ decimalMark }),
        }));
  return (
    <Section title={t(`statements.question.${question.kind}`, { value: question.value })} isPadded>
      <Text color="textMuted">{t("statements.questionHint", { line: question.lineNumber })}</Text>
      <Row gap="sm" wrap>
        {answers.map((answer) => (
          <Button key={answer.label} {...answer} />
        ))}
      </Row>
    </Section>
  );
}
