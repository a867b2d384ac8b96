import { ListRow, type ListRowProps } from '@components/ui/ListRow';
import { useRootNavigation } from '@hooks/useRootNavigation';
import type { RootRoutes } from '@navigation/routes';

type RouteWithoutParams = {
  [Name in keyof RootRoutes]: RootRoutes[Name] extends undefined ? Name : never;
}[keyof RootRoutes];

interface RouteRowProps extends Omit<ListRowProps, 'onPress'> {
  routeName: RouteWithoutParams;
}

export function RouteRow({ routeName, ...rowProps }: RouteRowProps) {
  const navigation = useRootNavigation();
  return (
    <ListRow
      {...rowProps}
      onPress={() => {
        navigation.navigate(routeName);
      }}
    />
  );
}
