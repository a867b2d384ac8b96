import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import { Button } from '@components/ui/Button';
import { ListGroup } from '@components/ui/ListGroup';
import { ListRow } from '@components/ui/ListRow';
import { useToastPresenter } from '@components/ui/ToastHost';
import { getInventoryForecast } from '@domain/patchInventory';
import type { Schedule } from '@domain/schedule';
import type { TodaySummary } from '@domain/todaySummary';
import { useAppStore } from '@hooks/useAppStore';
import { useToastAction } from '@hooks/useToastAction';
import { inventoryText } from '@i18n/inventory';
import { siteLabel } from '@i18n/labels';
import { siteText } from '@i18n/sites';

interface PatchRowsProps {
  schedule: Schedule;
  summary: TodaySummary;
  onChooseSite: () => void;
}

/** The application site and the refill notice, each only while it is relevant. */
export function PatchRows({
  schedule,
  summary: { latestPatch, patchState, today },
  onChooseSite,
}: PatchRowsProps) {
  const { actions } = useAppStore();
  const runAction = useToastAction();
  const showToast = useToastPresenter();
  const site = latestPatch?.applicationSite;
  const showsSite = patchState === 'on' && latestPatch?.eventSource === 'recorded';
  const forecast = getInventoryForecast(schedule, today);
  const showsRefill = forecast !== null && forecast.refillDate <= today;

  function addPatchBox() {
    runAction(async () => {
      await actions.addPatchBox();
      showToast({ message: inventoryText.boxAdded });
    });
  }

  return showsSite || showsRefill ? (
    <ListGroup>
      {showsSite && (
        <ListRow
          icon={MapPin}
          title={site ? siteLabel[site] : siteText.question}
          detail={site ? siteText.currentDetail : siteText.questionDetail}
          onPress={onChooseSite}
        />
      )}
      {showsRefill && (
        <ListRow
          icon={Package}
          tone="warning"
          title={inventoryText.formatCountLeft(forecast.patchInventoryCount)}
          detail={inventoryText.formatRunOut(forecast.runOutDate)}
          trailing={
            <Button
              label={inventoryText.addBox}
              variant="secondary"
              isCompact
              onPress={addPatchBox}
            />
          }
        />
      )}
    </ListGroup>
  ) : null;
}
