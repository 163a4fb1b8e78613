rules_version = '2';

// Denies by default. A collection without a write rule is written only by Cloud Functions.
service cloud.firestore {
  match /databases/{database}/documents {
    function isSignedIn() {
      return request.auth != null;
    }

    function isUser(userId) {
      return isSignedIn() && request.auth.uid == userId;
    }

    function hasAccount(userId) {
      return exists(/databases/$(database)/documents/users/$(userId));
    }

    // An ID token outlives its account, so a write also requires the account document.
    function isActiveUser(userId) {
      return isUser(userId) && hasAccount(userId);
    }

    function hasExactKeys(keys) {
      return request.resource.data.keys().hasAll(keys) && request.resource.data.keys().hasOnly(keys);
    }

    function changesOnly(keys) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(keys);
    }

    function isText(value, maxLength) {
      return value is string && value.trim().size() > 0 && value.size() <= maxLength;
    }

    function hasBlockWith(userId) {
      return exists(/databases/$(database)/documents/blocks/$(request.auth.uid + '_' + userId))
        || exists(/databases/$(database)/documents/blocks/$(userId + '_' + request.auth.uid));
    }

    function getList(listId) {
      return get(/databases/$(database)/documents/lists/$(listId)).data;
    }

    function canReadList(list) {
      return isSignedIn() && (list.visibility == 'public' || request.auth.uid in list.memberIds);
    }

    // Accounts

    match /users/{userId} {
      function isValidNotifications(toggles) {
        return toggles.keys().hasOnly(['invites', 'pollResults', 'comments', 'followers'])
          && toggles.invites is bool && toggles.pollResults is bool
          && toggles.comments is bool && toggles.followers is bool;
      }

      function isShortList(value) {
        return value is list && value.size() <= 30 && value.join('').size() <= 600;
      }

      function isValidUser(user) {
        return user.country.matches('^[A-Z]{2}$')
          && isShortList(user.genres) && user.genres.size() > 0
          && isShortList(user.services)
          && isValidNotifications(user.notifications)
          && user.hasAiConsent is bool;
      }

      allow get: if isUser(userId);
      allow update: if isUser(userId)
        && changesOnly(['country', 'genres', 'services', 'notifications', 'hasAiConsent'])
        && isValidUser(request.resource.data);

      match /tombstones/{tombstoneId} {
        allow read: if isUser(userId);
      }

      match /feed/{activityId} {
        allow read: if isUser(userId);
      }

      match /inbox/{notificationId} {
        allow read: if isUser(userId);
        allow update: if isUser(userId) && changesOnly(['isRead'])
          && request.resource.data.isRead is bool;
      }
    }

    match /profiles/{userId} {
      function isValidProfile(profile) {
        return isText(profile.displayName, 40)
          && profile.avatarColor in ['blue', 'violet', 'pink', 'red', 'orange', 'green', 'teal', 'slate']
          && profile.avatarUrl in [null, resource.data.avatarUrl, request.auth.token.get('picture', null)];
      }

      allow read: if isSignedIn();
      allow update: if isUser(userId)
        && changesOnly(['displayName', 'avatarColor', 'avatarUrl'])
        && isValidProfile(request.resource.data);
    }

    match /usernames/{username} {
      allow get: if isSignedIn();
    }

    match /usage/{userId} {
      allow get: if isUser(userId);
    }

    match /tasteProfiles/{userId} {
      allow get: if isUser(userId);
    }

    // Library

    match /lists/{listId} {
      allow read: if canReadList(resource.data);

      match /items/{titleId} {
        allow read: if canReadList(getList(listId));
      }
    }

    // Serves the one collection-group listener over all lists that a user owns.
    match /{path=**}/items/{titleId} {
      allow list: if isUser(resource.data.ownerId);
    }

    match /watchEntries/{entryId} {
      allow read: if isUser(resource.data.userId)
        || canReadList(getList(resource.data.userId + '_watched'));
    }

    match /reviews/{reviewId} {
      allow read: if isSignedIn();
    }

    match /swipes/{swipeId} {
      allow read: if isUser(resource.data.userId);
    }

    // Social

    match /follows/{followId} {
      function isValidFollow(follow) {
        return hasExactKeys(['followerId', 'followeeId', 'createdAt'])
          && followId == follow.followerId + '_' + follow.followeeId
          && follow.followeeId != follow.followerId
          && follow.createdAt == request.time
          && hasAccount(follow.followeeId)
          && !hasBlockWith(follow.followeeId);
      }

      allow read: if isSignedIn();
      allow create: if isActiveUser(request.resource.data.followerId)
        && isValidFollow(request.resource.data);
      allow delete: if isUser(followId.split('_')[0]);
    }

    match /recentFollowees/{userId} {
      allow get: if isUser(userId);
    }

    match /blocks/{blockId} {
      function isValidBlock(block) {
        return hasExactKeys(['blockerId', 'blockedId', 'createdAt'])
          && blockId == block.blockerId + '_' + block.blockedId
          && block.blockedId != block.blockerId
          && block.createdAt == request.time
          && hasAccount(block.blockedId);
      }

      allow get, delete: if isUser(blockId.split('_')[0]);
      allow list: if isUser(resource.data.blockerId);
      allow create: if isActiveUser(request.resource.data.blockerId)
        && isValidBlock(request.resource.data);
    }

    match /reports/{reportId} {
      function isValidReport(report) {
        return hasExactKeys(['reporterId', 'targetType', 'targetId', 'targetUserId', 'reason', 'createdAt'])
          && report.targetType in ['user', 'review', 'comment', 'list']
          && isText(report.targetId, 500)
          && report.targetId.matches(report.targetType == 'comment'
            ? '[A-Za-z0-9][A-Za-z0-9_:-]*/comments/[A-Za-z0-9-]+' : '[A-Za-z0-9][A-Za-z0-9_:-]*')
          && hasAccount(report.targetUserId)
          && report.reason in ['spam', 'harassment', 'inappropriate', 'spoiler', 'other']
          && report.createdAt == request.time;
      }

      allow create: if isActiveUser(request.resource.data.reporterId)
        && isValidReport(request.resource.data);
    }

    match /activity/{activityId} {
      allow read: if isSignedIn();

      match /comments/{commentId} {
        function isValidComment(comment) {
          return hasExactKeys(['activityId', 'authorId', 'text', 'at'])
            && commentId.matches('[A-Za-z0-9][A-Za-z0-9-]{0,63}')
            && comment.activityId == activityId
            && isText(comment.text, 500)
            && comment.at == request.time
            && !hasBlockWith(get(/databases/$(database)/documents/activity/$(activityId)).data.actorId);
        }

        allow read: if isSignedIn();
        allow create: if isActiveUser(request.resource.data.authorId)
          && isValidComment(request.resource.data);
        allow delete: if isUser(resource.data.authorId);
      }
    }

    match /invites/{inviteId} {
      allow read: if isUser(resource.data.fromId) || isUser(resource.data.toId);
    }

    // Polls

    match /polls/{pollId} {
      function getPoll() {
        return get(/databases/$(database)/documents/polls/$(pollId)).data;
      }

      function isParticipant(poll) {
        return isSignedIn() && request.auth.uid in poll.participantIds;
      }

      function isValidVote(vote, poll) {
        return hasExactKeys(['pollId', 'userId', 'titleId'])
          && vote.pollId == pollId
          && vote.userId == request.auth.uid
          && vote.userId in poll.memberIds
          && vote.titleId in poll.candidateTitleIds
          && poll.mode == 'vote'
          && poll.state == 'open'
          && request.time.toMillis() < poll.closesAt;
      }

      allow read: if isParticipant(resource.data);

      match /votes/{userId} {
        allow read: if isParticipant(getPoll());
        allow create, update: if isActiveUser(userId) && isValidVote(request.resource.data, getPoll());
      }

      match /gameEntries/{userId} {
        allow read: if isParticipant(getPoll());
      }
    }

    // Catalog, AI and import

    match /titles/{titleId} {
      allow read: if isSignedIn();
    }

    match /availability/{availabilityId} {
      allow read: if isSignedIn();
    }

    match /aiRequests/{requestId} {
      allow read: if isUser(resource.data.userId);
    }

    match /importJobs/{jobId} {
      allow read: if isUser(resource.data.userId);

      match /chunks/{chunkId} {
        allow read: if isUser(get(/databases/$(database)/documents/importJobs/$(jobId)).data.userId);
      }
    }
  }
}
