rules_version = '2';

// Clients read; only functions write business records. A collection that is not listed is server-only.
service cloud.firestore {
  match /databases/{database}/documents {
    match /businesses/{businessId} {
      // The claims must agree with an active member document, so a stale token gains nothing.
      function isMember() {
        return request.auth != null
          && request.auth.token.get('businessId', null) == businessId
          && matchesClaims(get(/databases/$(database)/documents/businesses/$(businessId)/members/$(request.auth.uid)).data);
      }

      function matchesClaims(member) {
        return member.active == true && member.role == request.auth.token.role;
      }

      function hasRole(roles) {
        return isMember() && request.auth.token.role in roles;
      }

      allow get: if isMember();

      match /members/{userId} {
        allow read: if hasRole(['admin']) || (isMember() && request.auth.uid == userId);
      }

      match /shifts/{shiftId} {
        allow read: if hasRole(['admin', 'manager'])
          || (hasRole(['cashier']) && resource.data.userId == request.auth.uid);
      }

      match /{collection}/{documentId} {
        allow read: if collection in ['warehouses', 'products', 'stockLevels', 'memberProfiles']
          && isMember();

        allow read: if collection in ['customers', 'salesDocs', 'creditNotes', 'payments', 'accountEntries', 'priceLists', 'prices']
          && hasRole(['admin', 'manager', 'cashier']);

        allow read: if collection in ['stockMovements', 'stockAdjustments', 'stockCountParts', 'stockTransfers', 'expectedDeliveries', 'goodsReceipts']
          && hasRole(['admin', 'manager', 'clerk']);

        allow read: if collection in ['suppliers', 'purchaseOrders', 'supplierBills', 'supplierPayments', 'supplierEntries', 'purchaseCosts']
          && hasRole(['admin', 'manager', 'purchaser']);

        allow read: if collection in ['productCosts', 'documentCosts', 'expenses', 'reviewItems', 'auditEvents']
          && hasRole(['admin', 'manager']);
      }

      // The one document that a client writes, and only its owner.
      match /userSettings/{userId} {
        allow read: if isMember() && request.auth.uid == userId;
        allow create, update: if isMember()
          && request.auth.uid == userId
          && request.resource.data.keys().hasOnly(['lastWarehouseId'])
          && request.resource.data.lastWarehouseId is string
          && request.resource.data.lastWarehouseId.matches('[A-Za-z0-9-]{1,64}');
      }
    }
  }
}
