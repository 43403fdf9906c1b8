import { IncidentDetailScreen } from '../../screens/incidents/IncidentDetailScreen';
import { IncidentFindingsScreen } from '../../screens/incidents/IncidentFindingsScreen';
import { IncidentFormScreen } from '../../screens/incidents/IncidentFormScreen';
import { IncidentListScreen } from '../../screens/incidents/IncidentListScreen';
import { ObservationDetailScreen } from '../../screens/observations/ObservationDetailScreen';
import { ObservationFormScreen } from '../../screens/observations/ObservationFormScreen';
import { ObservationListScreen } from '../../screens/observations/ObservationListScreen';
import { withOlderRecord } from '../withOlderRecord';

export const reportRoutes = {
  ObservationList: ObservationListScreen,
  ObservationDetail: withOlderRecord('observation', ObservationDetailScreen),
  ObservationForm: ObservationFormScreen,
  IncidentList: IncidentListScreen,
  IncidentDetail: withOlderRecord('incident', IncidentDetailScreen),
  IncidentForm: IncidentFormScreen,
  IncidentFindings: IncidentFindingsScreen,
};
