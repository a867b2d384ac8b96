import MapPin from 'lucide-react-native/icons/map-pin';
import Package from 'lucide-react-native/icons/package';
import Repeat from 'lucide-react-native/icons/repeat';
import { RouteRow } from '@components/navigation/RouteRow';
import { ListGroup } from '@components/ui/ListGroup';
import { SheetRow } from '@components/ui/SheetRow';
import { getActiveCycle, getCycleEndDate } from '@domain/cycles';
import { addDays } from '@domain/dates';
import { getInventoryForecast } from '@domain/patchInventory';
import { APPLICATION_SITES } from '@domain/schemas';
import { useCurrentDate, useHistory } from '@hooks/useAppStore';
import { inventoryText } from '@i18n/inventory';
import { settingsText } from '@i18n/settings';
import { siteText } from '@i18n/sites';
import { ModeSheet } from '../sheets/ModeSheet';

export function CycleGroup() {
  const history = useHistory();
  const forecast = getInventoryForecast(history, useCurrentDate());
  const { mode, pendingModeChange, disabledSites } = history.settings;
  const nextStartDate = addDays(getCycleEndDate(getActiveCycle(history.cycles)), 1);
  return (
    <ListGroup title={settingsText.cycleGroup}>
      <SheetRow
        icon={Repeat}
        title={settingsText.cycleMode}
        detail={
          pendingModeChange
            ? settingsText.formatPendingMode(mode, pendingModeChange, nextStartDate)
            : mode
        }
        renderSheet={(closeSheet) => (
          <ModeSheet nextStartDate={nextStartDate} onClose={closeSheet} />
        )}
      />
      <RouteRow
        routeName="PatchInventory"
        icon={Package}
        title={inventoryText.title}
        detail={
          forecast
            ? inventoryText.formatCountLeft(forecast.patchInventoryCount)
            : inventoryText.notCounted
        }
      />
      <RouteRow
        routeName="ApplicationSites"
        icon={MapPin}
        title={siteText.settingsTitle}
        detail={siteText.formatEnabledCount(
          APPLICATION_SITES.length - disabledSites.length,
          APPLICATION_SITES.length,
        )}
      />
    </ListGroup>
  );
}
