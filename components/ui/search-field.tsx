import type { ReactElement } from "react";

import { MIN_TOUCH_SIZE } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/use-theme";
import { useTranslator } from "@/hooks/use-translator";

import { AppTextInput } from "./app-text-input";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";
import { Row } from "./layout";
import { useFieldFrame } from "./use-field-frame";

interface SearchFieldProps {
  /** The placeholder and the accessibility label. */
  label: string;
  query: string;
  onChange: (query: string) => void;
  /** True when the field sits on the screen's background instead of on a card or a sheet. */
  isRaised?: boolean;
  testID?: string;
}

export function SearchField({ label, query, onChange, isRaised, testID }: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslator();
  const { frameStyle, focusHandlers } = useFieldFrame(false);
  return (
    <Row gap="sm" style={[frameStyle, styles.field, isRaised && styles.raised]}>
      <Icon name="magnify" />
      <AppTextInput
        label={label}
        placeholder={label}
        value={query}
        onChangeText={onChange}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        testID={testID}
        style={styles.input}
        {...focusHandlers}
      />
      {query !== "" && (
        <IconButton label={t("common.clearSearch")} icon="close" color="textSecondary" onPress={() => onChange("")} />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { paddingLeft: 10 },
  raised: { backgroundColor: colors.surface },
  input: { flex: 1, minHeight: MIN_TOUCH_SIZE },
}));
