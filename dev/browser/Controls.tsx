import type { ReactElement } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { BillingStandIn } from '../billing';
import type { ShareStandIn } from './browserFiles';
import { SERVER_REPLIES, type Switches } from './switches';

const PURCHASE_OUTCOMES = ['purchased', 'pending', 'cancelled', 'failed'] as const;

export interface ControlsProps {
  switches: StoreApi<Switches>;
  shares: ShareStandIn;
  billing: BillingStandIn;
}

/** The panel beside the phone. */
export function Controls({ switches, shares, billing }: ControlsProps): ReactElement {
  const state = useStore(switches);

  const checkbox = (name: 'offline' | 'storageFails', label: string): ReactElement => (
    <label>
      <input
        type="checkbox"
        checked={state[name]}
        onChange={event => switches.setState({ [name]: event.target.checked })}
      />
      {label}
    </label>
  );
  const radios = (name: 'serverReply' | 'purchase', values: readonly string[]): ReactElement[] =>
    values.map(value => (
      <label key={value}>
        <input
          type="radio"
          name={name}
          checked={state[name] === value}
          onChange={() => switches.setState({ [name]: value })}
        />
        {value}
      </label>
    ));

  return (
    <>
      <h2>Developer controls</h2>
      <fieldset>
        <legend>Phone</legend>
        {checkbox('offline', 'Offline')}
        {checkbox('storageFails', 'Storage fails')}
      </fieldset>
      <fieldset>
        <legend>Reply to a reading</legend>
        {radios('serverReply', SERVER_REPLIES)}
      </fieldset>
      <fieldset>
        <legend>Store</legend>
        {radios('purchase', PURCHASE_OUTCOMES)}
        <button onClick={() => void billing.approvePending()}>Approve pending</button>
        <button onClick={() => void billing.expire()}>Expire now</button>
      </fieldset>
      <fieldset>
        <legend>Share menu</legend>
        <input
          multiple
          type="file"
          aria-label="Share a file in"
          onChange={({ target }) => {
            shares.share([...(target.files ?? [])]);
            target.value = '';
          }}
        />
        <button onClick={() => shares.share([])}>Send an unreadable share</button>
      </fieldset>
      <fieldset>
        <legend>Requests ({state.requests.length})</legend>
        {state.requests.map(({ call, payload }, index) => (
          <details key={index}>
            <summary>{call}</summary>
            <pre>{JSON.stringify(payload, null, 2)}</pre>
          </details>
        ))}
      </fieldset>
    </>
  );
}
