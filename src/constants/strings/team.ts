import type {Role} from '@cratewell/domain';

import {formatCount} from './common';

export const roleDescriptions: Record<Role, string> = {
  admin: 'Everything, including the team and settings',
  manager: 'Sales, purchases, prices, approvals and figures',
  cashier: 'Sells and takes payments. Sees no cost or profit',
  clerk: 'Receives deliveries, transfers and counts stock',
  purchaser: 'Manages suppliers and purchase orders',
};

export const team = {
  title: 'Team',
  search: 'Name or email',
  invite: 'Invite',
  inviteTitle: 'Invite someone',
  name: 'Name',
  email: 'Email',
  role: 'Role',
  warehouses: 'Warehouses',
  status: 'Status',
  active: 'Active',
  deactivated: 'Deactivated',
  allRoles: 'All roles',
  allWarehouses: 'All warehouses',
  noWarehouses: 'No warehouse',
  emptyTitle: 'Invite your first colleague',
  ownName: (name: string): string => `${name} (you)`,
  summary: (activeCount: number, deactivatedCount: number): string =>
    `${formatCount(activeCount, 'active member')}${deactivatedCount > 0 ? `, ${deactivatedCount} deactivated` : ''}`,

  emailHint: 'They get an email with a link to set their password.',
  alreadyMember: (name: string): string => `${name} is already on the team, so only the email is sent again.`,
  alreadyDeactivated: (name: string): string => `${name} is deactivated. Reactivate them from the team list.`,
  warehousesHint: 'They work in these, and can see the stock of all.',
  everyWarehouseHint: 'Admins and managers work in every warehouse.',
  warehouseRequired: 'Choose at least one warehouse',
  sendInvitation: 'Send invitation',
  inviteAction: 'send the invitation',
  invitationSent: (email: string): string => `Invitation sent to ${email}`,
  saveAction: 'save the member',
  saved: (name: string): string => `${name} saved`,
  ownRoleHint: 'You lose access to the team and settings as soon as you save.',
  offline: 'You’re offline. Changes to the team need a connection.',

  access: 'Access',
  resend: 'Resend invitation',
  deactivate: 'Deactivate',
  deactivateAction: 'deactivate the member',
  deactivateTitle: (name: string): string => `Deactivate ${name}?`,
  deactivateMessage:
    'They are signed out and can’t sign in again. Their past work stays, and a manager can send any changes that they left on a device.',
  deactivateSelfMessage: 'You are signed out at once, and only another admin can let you back in.',
  deactivatedToast: (name: string): string => `${name} is deactivated`,
  deactivatedNotice: 'Deactivated. They can’t sign in.',
  reactivate: 'Reactivate',
  reactivateAction: 'reactivate the member',
  reactivatedToast: (name: string): string => `${name} can sign in again`,
};

export const overridePin = {
  title: 'My approval PIN',
  explanation:
    'Enter it on a cashier’s screen to approve a return, a price change, a large discount or selling below zero. Each approval is logged under your name.',
  isSet: 'Your PIN is set. A new one replaces it, and ends a lock after wrong tries.',
  isNotSet: 'You have no PIN yet, so cashiers can’t ask you for approval.',
  newPin: 'New PIN',
  repeatPin: 'Repeat the PIN',
  hint: (digitCount: number): string => `${digitCount} digits. It is never kept on this device.`,
  mismatch: 'The two PINs differ',
  save: 'Save PIN',
  saveAction: 'save the PIN',
  saved: 'PIN saved',
};
