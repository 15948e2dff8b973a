rules_version = '2';

// A client writes only documents that it owns. Shared records and roles are written by Cloud
// Functions, which bypass these rules. A path without a match below is closed to clients.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    function isListedIn(userIds) {
      return request.auth != null && request.auth.uid in userIds;
    }

    function getPool(poolId) {
      return get(/databases/$(database)/documents/pools/$(poolId)).data;
    }

    function getCaller() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    function isMember(poolId) {
      return isListedIn(getPool(poolId).memberIds);
    }

    function hasExactKeys(data, keys) {
      return data.keys().hasAll(keys) && data.keys().hasOnly(keys);
    }

    function isId(value) {
      return value.matches('[A-Za-z0-9-]{1,64}');
    }

    match /users/{userId} {
      function hasValidSettings(user) {
        return user.locale in ['en', 'es', 'ar', 'fr', 'pt']
          && user.timeZone.matches('[A-Za-z0-9_/+:-]{1,64}')
          && user.lockEnabled is bool
          && user.emailEnabled is bool
          && user.reminderLeadDays is int
          && user.reminderLeadDays in [0, 1, 2]
          && user.blockedUserIds is list
          && user.blockedUserIds.size() <= 500
          && user.blockedUserIds.join('').size() <= 500 * 64;
      }

      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly([
          'locale', 'timeZone', 'lockEnabled', 'emailEnabled', 'reminderLeadDays', 'blockedUserIds'
        ])
        && hasValidSettings(request.resource.data);
    }

    match /pools/{poolId} {
      allow read: if isListedIn(resource.data.memberIds);

      match /messages/{messageId} {
        function isValidMessage(message) {
          return hasExactKeys(message, ['poolId', 'senderId', 'text', 'sentAt'])
            && isId(messageId)
            && message.poolId == poolId
            && isUser(message.senderId)
            && message.sentAt == request.time
            && message.text is string
            && message.text.trim().size() > 0
            && message.text.size() <= 1000;
        }

        allow read: if isMember(poolId);
        allow create: if isValidMessage(request.resource.data)
          && isMember(poolId)
          && !getCaller().isChatSuspended;
      }
    }

    match /memberships/{membershipId} {
      allow read: if isUser(resource.data.userId)
        || (resource.data.status == 'approved' && isMember(resource.data.poolId))
        || isUser(getPool(resource.data.poolId).captainId);
    }

    match /rounds/{roundId} {
      allow read: if isMember(resource.data.poolId);
    }

    // In the next two rules, the first condition lets Home query across pools without a get().
    match /contributions/{contributionId} {
      allow read: if isUser(resource.data.recipientUserId) || isMember(resource.data.poolId);
    }

    match /swapRequests/{swapRequestId} {
      allow read: if isListedIn(resource.data.participantIds) || isMember(resource.data.poolId);
    }

    match /logEntries/{logEntryId} {
      allow read: if isMember(resource.data.poolId);
    }

    match /chatSummaries/{poolId} {
      allow read: if isListedIn(resource.data.memberIds);
    }

    match /chatPrefs/{chatPrefsId} {
      function isValidChatPrefs(prefs) {
        return prefs.keys().hasOnly(['userId', 'poolId', 'muted', 'lastReadAt'])
          && isUser(prefs.userId)
          && chatPrefsId == prefs.poolId + '_' + prefs.userId
          && prefs.get('muted', false) is bool
          && prefs.get('lastReadAt', 0) is number;
      }

      allow read: if isUser(resource.data.userId);
      allow create, update: if isValidChatPrefs(request.resource.data)
        && isMember(request.resource.data.poolId);
    }

    match /reports/{reportId} {
      function isValidReport(report) {
        return hasExactKeys(report, ['poolId', 'messageId', 'reporterId', 'reason', 'at'])
          && isUser(report.reporterId)
          && reportId == report.poolId + '_' + report.messageId + '_' + report.reporterId
          && report.reason in ['spam', 'abuse', 'scam', 'other']
          && report.at == request.time
          && isMember(report.poolId)
          && exists(/databases/$(database)/documents/pools/$(report.poolId)/messages/$(report.messageId));
      }

      allow create: if isValidReport(request.resource.data);
    }
  }
}
