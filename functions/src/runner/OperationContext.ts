import {
  getBusinessDate,
  hasPermission,
  isClockSkewed,
  type AuditChange,
  type AuditEvent,
  type Flag,
  type Member,
  type OperationName,
  type Permission,
  type PostingTime,
  type RefusalDetails,
  type Violation,
} from '@cratewell/domain';

import type {UnitOfWork} from './UnitOfWork';

const MAX_REVIEW_VIOLATIONS = 20;

export interface ValidatedRequest {
  op: OperationName;
  payload: Record<string, unknown>;
  clientOpId: string;
  offline: boolean;
  /** The device's time of an offline operation. */
  deviceTime: string | null;
  originalUserId: string | null;
}

export interface AuditEntry extends Pick<AuditEvent, 'type' | 'subjectId' | 'subjectName'> {
  changes?: AuditChange[];
  reason?: string;
  managerId?: string;
}

export function getPostingTime(
  {business, now}: Pick<UnitOfWork, 'business' | 'now'>,
  {deviceTime}: ValidatedRequest,
): PostingTime {
  const occurredAt = deviceTime && !isClockSkewed(deviceTime, now) ? deviceTime : now;
  return {occurredAt, date: getBusinessDate(occurredAt, business.timeZone)};
}

/** The state of one operation while its handler runs. */
export class OperationContext {
  readonly time: PostingTime;
  readonly violations: RefusalDetails[] = [];
  /** The authorized override, if the payload has one. */
  override: {reason: string; managerId: string} | null = null;
  private readonly flagSet = new Set<Flag>();
  private childCount = 0;

  constructor(
    readonly unit: UnitOfWork,
    /** The member whose role applies: the caller, or `originalUserId`. */
    readonly member: Member,
    readonly request: ValidatedRequest,
  ) {
    this.time = getPostingTime(unit, request);
    if (request.deviceTime && request.deviceTime !== this.time.occurredAt) {
      this.flagSet.add('clockSkew');
    }
  }

  get flags(): Flag[] {
    return [...this.flagSet];
  }

  hasPermission(permission: Permission): boolean {
    return hasPermission(this.member.role, permission);
  }

  /** Refuses an online operation with the first violation; flags an offline one with all of them. */
  enforceRules(violations: readonly Violation[]): void {
    for (const {flag, error} of violations) {
      if (!this.request.offline) {
        throw error;
      }
      if (!this.flagSet.has(flag) || this.violations.length < MAX_REVIEW_VIOLATIONS) {
        this.violations.push(error.details);
      }
      this.flagSet.add(flag);
    }
  }

  /** Returns an unused id for a record that the server names. The ids of one operation sort in creation order. */
  createChildId(): string {
    this.childCount += 1;
    return `${this.request.clientOpId}_${String(this.childCount).padStart(4, '0')}`;
  }

  /** Adds an event to the activity log. An entry with `changes` is dropped when no value differs. */
  addAuditEvent({changes, reason, managerId, ...subject}: AuditEntry): void {
    const actualChanges = changes?.filter(change => change.before !== change.after);
    if (actualChanges?.length === 0) {
      return;
    }
    this.unit.create('auditEvents', this.createChildId(), {
      ...subject,
      op: this.request.op,
      userId: this.member.userId,
      managerId: managerId ?? null,
      changes: actualChanges ?? [],
      reason: reason ?? null,
    });
  }
}
