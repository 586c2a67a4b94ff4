import React, {useState} from 'react';
import type {AppStore} from '../../redux/store/store';
import {rendererDeaths} from '../standIns/map/pages';
import {Choice, CommandForm, Section, Toggle} from './controls';
import FilesSection from './FilesSection';
import MovementSection from './MovementSection';
import RequestsSection from './RequestsSection';
import ScenarioSection from './ScenarioSection';

const PERMISSIONS = {
  Granted: 'granted',
  Approximate: 'approximate',
  Denied: 'denied',
  Blocked: 'blocked',
} as const;

const ControlPanel = ({store}: {store: AppStore}) => {
  const [unfolded, setUnfolded] = useState(false);

  return (
    <>
      <button
        className="fold"
        title="Control panel"
        aria-expanded={unfolded}
        onClick={() => setUnfolded(!unfolded)}
      />
      <div className="sections">
        <div>
          <ScenarioSection />
          <MovementSection store={store} />
          <FilesSection store={store} />
        </div>
        <div>
          <Section title="Permissions">
            <Choice
              name="permission"
              label="Permission"
              options={PERMISSIONS}
            />
            <Choice
              name="permissionAnswer"
              label="Answer when asked"
              options={PERMISSIONS}
            />
            <Toggle name="locationServices" label="Location services" />
            <Toggle name="backgroundPermission" label="Background permission" />
            <Toggle
              name="backgroundAnswer"
              label="Grant background when asked"
            />
            <Toggle name="appVisible" label="App visible" />
          </Section>
          <Section title="External receiver">
            <Choice
              name="bluetooth"
              label="Bluetooth"
              options={{
                On: 'ready',
                Off: 'off',
                Denied: 'denied',
                Unsupported: 'unsupported',
              }}
            />
            <Choice
              name="receiverFix"
              label="Receiver fix"
              options={{
                'RTK Fixed': 'rtkFixed',
                'RTK Float': 'rtkFloat',
                Differential: 'dgps',
                GPS: 'gps',
                None: 'none',
              }}
            />
            <Toggle name="receiverInRange" label="Receiver in range" />
          </Section>
          <Section title="Network and storage">
            <Choice
              name="network"
              label="Network"
              options={{On: 'on', Slow: 'slow', Off: 'off'}}
            />
            <Toggle name="mapKey" label="Map key" />
            <Choice
              name="mapPage"
              label="Map page"
              options={{Full: 'full', 'Grid only': 'grid'}}
            />
            <Toggle name="failReads" label="Reads fail" />
            <Toggle name="failWrites" label="Writes fail" />
            <small>
              The map’s key and page, and whether there is a compass, are read
              at launch.
            </small>
            <CommandForm
              commands={{
                'Restart the app': () => location.reload(),
                'Kill the map page': () => rendererDeaths.set({}),
              }}
            />
          </Section>
          <RequestsSection />
        </div>
      </div>
    </>
  );
};

export default ControlPanel;
