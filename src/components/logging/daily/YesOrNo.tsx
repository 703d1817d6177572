import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Box';
import { Choice } from '@/components/common/Choice';
import { size, space } from '@/constants/layout';

const WORDS = { yes: 'Yes', no: 'No' };
const ANSWERS = ['yes', 'no'] as const;

interface Props {
  question: string;
  value: boolean | undefined;
  onChange: (value: boolean | undefined) => void;
}

/** Yes and No are each a tap of their own: a switch that is off would pass for an answer. */
export function YesOrNo({ question, value, onChange }: Props): ReactElement {
  return (
    <Row spread wrap>
      <AppText variant="label" style={styles.question}>
        {question}
      </AppText>
      <View style={styles.answers}>
        <Choice
          subject={question}
          options={ANSWERS}
          words={WORDS}
          value={ANSWERS.find((answer) => value === (answer === 'yes'))}
          onChange={(answer) => onChange(answer && answer === 'yes')}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  question: { flexGrow: 1 },
  answers: { minWidth: 2 * (size.target + space.lg) },
});
