import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useHasPermission } from '../../hooks/useMember';
import { describeTheme, getThemeName } from '../../utils/describeTheme';
import { Card, Divider, Stack, Text, TextLink } from '../common';

function getThemeAction(theme, canManageTasks) {
  const { siteId, kind, key } = theme;
  if (canManageTasks) {
    const title = `Weekly check: ${getThemeName(theme)}`;
    const initialValues = { title, type: 'observation', siteId, repeatWeekly: true };
    return { title: 'Schedule a weekly check', route: 'TaskForm', params: { initialValues } };
  }
  if (kind === 'hazard') return { title: 'See hazards', route: 'HazardList', params: { siteId } };
  const initialValues = { siteId, category: key };
  return { title: 'Log an observation', route: 'ObservationForm', params: { initialValues } };
}

export function ThemesCard({ themes, sites }) {
  const navigation = useNavigation();
  const canManageTasks = useHasPermission('manageTasks');
  return (
    <Card tone="info" icon="bulb" title={themes.length > 0 ? 'Worth a look' : 'Nothing recurring'}>
      {themes.length === 0 && (
        <Text>No hazard or at-risk category came up more than once in this period.</Text>
      )}
      {themes.map((theme, index) => {
        const { title, route, params } = getThemeAction(theme, canManageTasks);
        return (
          <Fragment key={`${theme.kind}:${theme.key}`}>
            {index > 0 && <Divider />}
            <Stack gap="xs">
              <Text variant="strong">{getThemeName(theme)}</Text>
              <Text>{describeTheme(theme, sites)}.</Text>
              <TextLink
                title={title}
                label={`${title}: ${getThemeName(theme)}`}
                onPress={() => navigation.navigate(route, params)}
              />
            </Stack>
          </Fragment>
        );
      })}
    </Card>
  );
}
