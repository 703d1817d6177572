import { Picker } from '@react-native-picker/picker';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, size, space } from '@/constants/layout';
import { noteActivity } from '@/services/device/touches';
import { AppText, textStyle } from './AppText';
import { Column } from './Box';

export interface Option<T> {
  value: T;
  label: string;
}

interface Props<T> {
  label: string;
  /** The accessible name, when the label alone does not name the subject. */
  spoken?: string;
  options: readonly Option<T>[];
  value: T;
  onChange: (value: T) => void;
  /** Its share of a row. */
  share?: number;
}

/** The platform's own picker: a wheel on iOS, a menu on Android and in a browser. */
export function Select<T extends string | number>({
  label,
  spoken = label,
  options,
  value,
  onChange,
  share,
}: Props<T>): ReactElement {
  return (
    <Column gap="xs" style={share !== undefined && { flexGrow: share, flexBasis: share * MIN_WIDTH }}>
      <AppText variant="caption" muted maxScale={1.4}>
        {label}
      </AppText>
      <View style={styles.frame}>
        <Picker
          accessibilityLabel={spoken}
          selectedValue={value}
          onValueChange={(_, index) => {
            const option = options[index];
            noteActivity();
            if (option) onChange(option.value);
          }}
          mode="dropdown"
          dropdownIconColor={colors.secondary}
          itemStyle={[textStyle('body'), styles.wheel]}
          style={Platform.OS === 'ios' ? undefined : [textStyle('body', 1.4), styles.menu]}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      </View>
    </Column>
  );
}

/** Android's menu needs room for its arrow and padding. */
const MIN_WIDTH = Platform.OS === 'android' ? 104 : 68;

const styles = StyleSheet.create({
  frame: {
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.page,
    overflow: 'hidden',
  },
  menu: {
    minHeight: size.target,
    width: '100%',
    paddingHorizontal: space.xs,
    borderWidth: 0,
    borderRadius: radius.input,
    color: colors.text,
    backgroundColor: colors.page,
  },
  wheel: { height: size.target * 2.5, color: colors.text },
});
