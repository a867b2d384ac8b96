import NotebookText from 'lucide-react-native/icons/notebook-text';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '@components/ui/EmptyState';
import { ScreenHeader } from '@components/ui/ScreenHeader';
import { tabScreenStyles } from '@components/ui/TabScreen';
import { buildCycleReport } from '@domain/cycleReport';
import { useCurrentDate, useHistory } from '@hooks/useAppStore';
import { useRootNavigation } from '@hooks/useRootNavigation';
import { tabLabels } from '@i18n/common';
import { reportText } from '@i18n/report';
import { layout } from '@theme/layout';
import { CycleCard } from './components/CycleCard';

/** About one screen of cards. */
const BATCH_SIZE = 5;

export function ReportScreen() {
  const navigation = useRootNavigation();
  const insets = useSafeAreaInsets();
  const history = useHistory();
  const today = useCurrentDate();
  const summaries = buildCycleReport(history, today);
  const subtitle = reportText.formatSubtitle(
    summaries.length,
    history.cycles[0]?.startDate ?? today,
  );
  return (
    <View style={[layout.fill, { paddingTop: insets.top }]}>
      <FlatList
        data={summaries}
        keyExtractor={({ cycle }) => cycle.id}
        initialNumToRender={BATCH_SIZE}
        maxToRenderPerBatch={BATCH_SIZE}
        windowSize={3}
        contentContainerStyle={tabScreenStyles.content}
        ListHeaderComponent={<ScreenHeader title={tabLabels.Report} subtitle={subtitle} />}
        ListFooterComponent={
          summaries.length > 1 ? null : (
            <EmptyState icon={NotebookText} message={reportText.empty} />
          )
        }
        renderItem={({ item: summary }) => (
          <CycleCard
            history={history}
            summary={summary}
            today={today}
            onPress={() => {
              navigation.navigate('CycleDetail', { cycleId: summary.cycle.id });
            }}
          />
        )}
      />
    </View>
  );
}
