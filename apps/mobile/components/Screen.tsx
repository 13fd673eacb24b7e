import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { colors, space } from '@/theme';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenProps {
  title?: string;
  /** In place of the title. */
  header?: ReactNode;
  headerRight?: ReactNode;
  /** Replaces going back; `null` hides the arrow. Tabs have none unless this is given. */
  onBack?: (() => void) | null;
  /** Stays in view, above the keyboard: the place for the main button. */
  footer?: ReactNode;
  /** With `false` the children fill the screen, unpadded: for a list, a map or a web view. */
  scroll?: boolean;
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
}

export function Screen({
  title,
  header,
  headerRight,
  onBack,
  footer,
  scroll = true,
  onRefresh,
  children,
}: ScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const pull = usePullToRefresh(onRefresh);
  const [viewHeight, setViewHeight] = useState(0);
  const [pageHeight, setPageHeight] = useState(0);
  const isNarrow = useIsNarrowScreen();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const { key } = useRoute();
  // `canGoBack` is still false while a screen that a link opened is first drawn.
  const isFirst = useNavigationState(({ routes }) => routes[0]?.key === key);
  const goBack = onBack === undefined && !isTab && !isFirst ? navigation.goBack : onBack;

  return (
    <View
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }]}
    >
      <View style={styles.header}>
        {goBack && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={goBack}
            style={styles.back}
          />
        )}
        <View style={[styles.title, isNarrow && styles.wideTitle]}>
          {header ??
            (title ? (
              <Text variant={goBack ? 'title' : 'heading'} heading={1}>
                {title}
              </Text>
            ) : null)}
        </View>
        <View style={styles.right}>{headerRight}</View>
      </View>

      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            // A keyboard must be able to scroll a page that holds no control.
            tabIndex={Platform.OS === 'web' ? 0 : undefined}
            onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
            onContentSizeChange={(_, height) => setPageHeight(height)}
            contentContainerStyle={[styles.content, isTab && styles.aboveTabs]}
            refreshControl={
              onRefresh && (
                <RefreshControl {...pull} tintColor={colors.brand} colors={[colors.brand]} />
              )
            }
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <Footer coversPage={pageHeight - viewHeight > space.lg}>{footer}</Footer> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  header: {
    flexWrap: 'wrap',
    alignContent: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingVertical: space.xs,
    paddingLeft: space.edge,
    paddingRight: space.sm,
  },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '35%' },
  wideTitle: { flexBasis: '55%' },
  right: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  back: { marginLeft: -space.lg },
  content: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.edge,
    paddingTop: space.xs,
    paddingBottom: space.lg,
  },
  aboveTabs: { paddingBottom: space.huge },
});
