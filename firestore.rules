rules_version = '2';

// Paths without a rule, such as signInCodes and rateLimits, are accessible only to the server.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{uid} {
      function isOwner() {
        return request.auth != null && request.auth.uid == uid;
      }

      // An ID token stays valid for up to an hour after its user is deleted.
      function hasLiveAccount() {
        let accountPath = /databases/$(database)/documents/users/$(uid);
        return exists(accountPath) && get(accountPath).data.get('deletionStartedAt', null) == null;
      }

      function hasExactFields(data, fieldNames) {
        return data.keys().hasAll(fieldNames) && data.keys().hasOnly(fieldNames);
      }

      function isBoundedString(value, maxLength) {
        return value is string && value.size() <= maxLength;
      }

      function isValidRecord(data, recordId) {
        return hasExactFields(data, ['id', 'ciphertext', 'updatedAt', 'deleted'])
          && data.id == recordId
          && isBoundedString(data.ciphertext, 65536)
          && data.updatedAt == request.time
          && data.deleted is bool;
      }

      function isValidVaultKey(data) {
        return hasExactFields(data, ['wrappedKey', 'salt', 'kdfIterations'])
          && isBoundedString(data.wrappedKey, 256)
          && isBoundedString(data.salt, 256)
          && data.kdfIterations is int
          && data.kdfIterations > 0;
      }

      function canWriteRecord(recordId) {
        return isOwner() && isValidRecord(request.resource.data, recordId) && hasLiveAccount();
      }

      // Only the server writes the account document, which holds the trial and the subscription.
      allow get: if isOwner();

      match /documents/{recordId} {
        allow read: if isOwner();
        allow create, update: if canWriteRecord(recordId);
      }

      match /voyages/{recordId} {
        allow read: if isOwner();
        allow create, update: if canWriteRecord(recordId);
      }

      match /vault/{recordId} {
        allow read: if isOwner();
        allow create, update: if recordId != 'key' && canWriteRecord(recordId);
      }

      // Replacing the wrapped key would make every record undecryptable.
      match /vault/key {
        allow create: if isOwner() && isValidVaultKey(request.resource.data) && hasLiveAccount();
      }
    }
  }
}
