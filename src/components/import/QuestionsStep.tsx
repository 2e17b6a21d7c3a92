import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ListRow, Screen, StackHeader, Text } from '@/components/ui';
import type { ImportShop, Interpretation } from '@/import/questions';
import type { QuestionId } from '@/import/settings';

import { useDescribeChoice } from './useDescribeChoice';

interface QuestionsStepProps extends Interpretation {
  shop: ImportShop;
  onAnswer: (id: QuestionId, choice: string) => void;
  onBack: () => void;
  onContinue: () => void;
}

export function QuestionsStep({
  questions,
  answers,
  shop,
  onAnswer,
  onBack,
  onContinue,
}: QuestionsStepProps): ReactElement {
  const { t } = useTranslation();
  const describeChoice = useDescribeChoice(shop, answers);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isComplete = questions.every(({ id }) => answers[id] !== undefined);

  return (
    <Screen
      header={<StackHeader title={t('import.questions.title')} onBack={onBack} />}
      error={wasSubmitted && !isComplete ? t('import.questions.unanswered') : undefined}
      actions={
        <Button
          label={t('import.continue')}
          onPress={isComplete ? onContinue : () => setWasSubmitted(true)}
        />
      }
    >
      {questions.map((question) => {
        const { id, choices, column = '', example = '' } = question;
        const prompt = t(`import.questions.prompts.${id}`, { column, example });
        return (
          <View key={id} role="radiogroup" aria-label={prompt} className="mb-5">
            <View className="border-b border-border bg-surface px-gutter py-3">
              <Text variant="amount" numberOfLines={4}>
                {prompt}
              </Text>
            </View>
            {choices.map((choice) => (
              <ListRow
                key={choice}
                {...describeChoice(question, choice)}
                selectionRole="radio"
                isSelected={answers[id] === choice}
                onPress={() => onAnswer(id, choice)}
              />
            ))}
          </View>
        );
      })}
    </Screen>
  );
}
