rules_version = '2';

// Whatever is not allowed here is denied. Clients write only their own
// settings and read marks; every other write is a callable function.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function isBounded() {
      return request.query.limit <= 1000;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    // An ID token outlives its account by up to an hour.
    function hasUndeletedProfile(userId) {
      return get(/databases/$(database)/documents/users/$(userId)).data.status != 'deleting';
    }

    function hasValidSettings(profile) {
      return profile.language in ['pl', 'en']
        && profile.isEmailFallbackEnabled is bool
        && profile.mutedNotificationKinds.size() <= 10
        && profile.mutedNotificationKinds.hasOnly([
          'package_reserved', 'reservation_cancelled', 'package_cancelled',
          'reservation_timed_out', 'package_picked_up', 'package_expired',
          'package_hidden', 'package_missing', 'message_received', 'nearby_package'
        ]);
    }

    match /users/{userId} {
      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && resource.data.status != 'deleting'
        && changesOnly(['language', 'mutedNotificationKinds', 'isEmailFallbackEnabled'])
        && hasValidSettings(request.resource.data);

      match /notifications/{notificationId} {
        allow list: if isUser(userId) && isBounded();
        allow update: if isUser(userId)
          && hasUndeletedProfile(userId)
          && changesOnly(['readAt'])
          && request.resource.data.readAt is int;
      }

      match /reservations/{packageId} {
        allow get: if isUser(userId);
        allow list: if isUser(userId) && isBounded();
      }

      match /blocks/{blockId} {
        allow list: if isUser(userId) && isBounded();
      }

      match /machineCooldowns/{machineId} {
        allow get: if isUser(userId);
      }
    }

    match /packages/{packageId} {
      allow get: if isSignedIn() && (
        resource == null
        || resource.data.hidden == false
        || isUser(resource.data.giverId)
        || exists(/databases/$(database)/documents/users/$(request.auth.uid)/reservations/$(packageId))
      );
      allow list: if isSignedIn() && isBounded()
        && (resource.data.listed == true || isUser(resource.data.giverId));

      // The details and the photo. Mirrors canReadPrivateData.
      match /private/{documentId} {
        allow get: if isUser(resource.data.giverId)
          || (isUser(resource.data.collectorId)
            && request.time.toMillis() < resource.data.reservedUntil);
      }
    }

    match /messages/{messageId} {
      allow list: if isSignedIn() && isBounded()
        && request.auth.uid in resource.data.participantIds;
    }

    match /alertSubscriptions/{userId} {
      allow get: if isUser(userId);
    }

    match /machines/{machineId} {
      allow get: if isSignedIn();
      allow list: if isSignedIn() && isBounded();
    }

    match /machineReports/{reportId} {
      allow list: if isSignedIn() && isBounded() && resource.data.hidden == false;
    }

    match /returnLogs/{returnLogId} {
      allow list: if isUser(resource.data.userId) && isBounded();
    }

    match /depositProducts/{barcode} {
      allow get: if isSignedIn();
      allow list: if isSignedIn() && isBounded();
    }

    match /depositProductRemovals/{barcode} {
      allow list: if isSignedIn() && isBounded();
    }

    match /inspectorates/{inspectorateId} {
      allow list: if isSignedIn() && isBounded();
    }
  }
}
