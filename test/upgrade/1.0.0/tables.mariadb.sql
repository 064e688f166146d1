CREATE TABLE `ai_requests` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `kind` enum('catchup','draft','pollOptions') NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  PRIMARY KEY (`id`),
  KEY `ai_requests_user` (`userId`,`createdAt`),
  KEY `ai_requests_createdAt` (`createdAt`),
  CONSTRAINT `fk_AiRequest_userId` FOREIGN KEY (`userId`) REFERENCES `users` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `avatars` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `jpeg` mediumblob NOT NULL,
  PRIMARY KEY (`id`),
  KEY `fk_Avatar_userId` (`userId`),
  CONSTRAINT `fk_Avatar_userId` FOREIGN KEY (`userId`) REFERENCES `users` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `blocks` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `blockerId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `blockedId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `subjectId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `kind` enum('named','alias','earlier') NOT NULL,
  `alias` varchar(40) DEFAULT NULL,
  `createdAt` datetime(3) NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `blocks_subject` (`blockerId`,`blockedId`,`subjectId`),
  KEY `fk_BlockRow_blockedId` (`blockedId`),
  CONSTRAINT `fk_BlockRow_blockedId` FOREIGN KEY (`blockedId`) REFERENCES `users` (`id`) ON DELETE CASCADE,
  CONSTRAINT `fk_BlockRow_blockerId` FOREIGN KEY (`blockerId`) REFERENCES `users` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `call_lines` (
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `callId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `sessionId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `connectionId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `dueAt` datetime(3) NOT NULL,
  PRIMARY KEY (`userId`),
  KEY `call_lines_dueAt` (`dueAt`),
  KEY `fk_CallLine_callId` (`callId`),
  CONSTRAINT `fk_CallLine_callId` FOREIGN KEY (`callId`) REFERENCES `calls` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `calls` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `conversationId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `callerId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `calleeId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `media` enum('audio','video') NOT NULL,
  `state` enum('ringing','connected','ended','missed','declined','busy','failed') NOT NULL,
  `startedAt` datetime(3) NOT NULL,
  `answeredAt` datetime(3) DEFAULT NULL,
  `endedAt` datetime(3) DEFAULT NULL,
  `purgeAt` datetime(3) DEFAULT NULL,
  PRIMARY KEY (`id`),
  KEY `calls_purgeAt` (`purgeAt`),
  KEY `fk_Call_conversationId` (`conversationId`),
  CONSTRAINT `fk_Call_conversationId` FOREIGN KEY (`conversationId`) REFERENCES `conversations` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `contacts` (
  `ownerId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `contactUserId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `addedAt` datetime(3) NOT NULL,
  PRIMARY KEY (`ownerId`,`contactUserId`),
  KEY `fk_Contact_contactUserId` (`contactUserId`),
  CONSTRAINT `fk_Contact_contactUserId` FOREIGN KEY (`contactUserId`) REFERENCES `users` (`id`) ON DELETE CASCADE,
  CONSTRAINT `fk_Contact_ownerId` FOREIGN KEY (`ownerId`) REFERENCES `users` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `conversations` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `kind` enum('direct','group','pulse','meet') NOT NULL,
  `title` varchar(60) DEFAULT NULL,
  `createdBy` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `lastSeq` int(11) NOT NULL,
  `rev` int(11) NOT NULL,
  `epoch` int(11) NOT NULL,
  `rosterStamp` int(11) NOT NULL,
  `participantCount` int(11) NOT NULL,
  `activityCount` int(11) NOT NULL,
  `expiresAt` datetime(3) DEFAULT NULL,
  `lastActivityAt` datetime(3) DEFAULT NULL,
  `endedAt` datetime(3) DEFAULT NULL,
  `fadeCheckAt` datetime(3) DEFAULT NULL,
  `purgeAt` datetime(3) DEFAULT NULL,
  PRIMARY KEY (`id`),
  KEY `conversations_fadeCheckAt` (`fadeCheckAt`),
  KEY `conversations_purgeAt` (`purgeAt`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `meet_cards` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `alias` varchar(40) DEFAULT NULL,
  `details` text NOT NULL,
  `minutes` smallint(6) NOT NULL,
  `cell` int(10) unsigned NOT NULL,
  `listed` tinyint(4) NOT NULL,
  `expiresAt` datetime(3) NOT NULL,
  `intentBits` tinyint(4) NOT NULL,
  `interestBits` int(11) NOT NULL,
  `languageBits` bigint(20) NOT NULL,
  `shuffle` int(11) NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `meet_cards_userId` (`userId`),
  KEY `meet_cards_expiresAt` (`expiresAt`),
  KEY `meet_cards_ranking` (`cell`,`listed`,`intentBits`,`expiresAt`,`interestBits`,`languageBits`,`shuffle`),
  CONSTRAINT `fk_CardRow_userId` FOREIGN KEY (`userId`) REFERENCES `users` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `meet_members` (
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `wavesOn` tinyint(4) NOT NULL,
  PRIMARY KEY (`userId`),
  CONSTRAINT `fk_MeetMember_userId` FOREIGN KEY (`userId`) REFERENCES `users` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `meet_passes` (
  `passerId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `passedId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `knownAs` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `endsAt` datetime(3) NOT NULL,
  PRIMARY KEY (`passerId`,`passedId`),
  KEY `meet_passes_endsAt` (`endsAt`),
  KEY `fk_Pass_passedId` (`passedId`),
  CONSTRAINT `fk_Pass_passedId` FOREIGN KEY (`passedId`) REFERENCES `users` (`id`) ON DELETE CASCADE,
  CONSTRAINT `fk_Pass_passerId` FOREIGN KEY (`passerId`) REFERENCES `users` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `meet_sides` (
  `conversationId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `face` text NOT NULL,
  `plan` text DEFAULT NULL,
  `agreed` tinyint(4) NOT NULL,
  `directId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  PRIMARY KEY (`conversationId`,`userId`),
  KEY `fk_Side_userId` (`userId`),
  CONSTRAINT `fk_Side_conversationId` FOREIGN KEY (`conversationId`) REFERENCES `conversations` (`id`) ON DELETE CASCADE,
  CONSTRAINT `fk_Side_userId` FOREIGN KEY (`userId`) REFERENCES `users` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `meet_veils` (
  `viewerId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `cardId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  PRIMARY KEY (`viewerId`,`cardId`),
  KEY `fk_Veil_cardId` (`cardId`),
  CONSTRAINT `fk_Veil_cardId` FOREIGN KEY (`cardId`) REFERENCES `meet_cards` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `meet_waves` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `senderId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `recipientId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `sender` text NOT NULL,
  `recipient` text NOT NULL,
  `pulseId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `opener` varchar(16) NOT NULL,
  `state` enum('shown','unshown','barred','withdrawn','accepted') NOT NULL,
  `lapsesAt` datetime(3) NOT NULL,
  PRIMARY KEY (`id`),
  KEY `meet_waves_lapsesAt` (`lapsesAt`),
  KEY `fk_WaveRow_senderId` (`senderId`),
  KEY `fk_WaveRow_recipientId` (`recipientId`),
  KEY `fk_WaveRow_pulseId` (`pulseId`),
  CONSTRAINT `fk_WaveRow_pulseId` FOREIGN KEY (`pulseId`) REFERENCES `conversations` (`id`) ON DELETE CASCADE,
  CONSTRAINT `fk_WaveRow_recipientId` FOREIGN KEY (`recipientId`) REFERENCES `users` (`id`) ON DELETE CASCADE,
  CONSTRAINT `fk_WaveRow_senderId` FOREIGN KEY (`senderId`) REFERENCES `users` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `messages` (
  `conversationId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `seq` int(11) NOT NULL,
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `rev` int(11) NOT NULL,
  `senderId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `personId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `clientId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `type` enum('text','poll','call','system') NOT NULL,
  `text` text DEFAULT NULL,
  `details` text DEFAULT NULL,
  `replyToSeq` int(11) DEFAULT NULL,
  `silent` tinyint(4) NOT NULL,
  `hasReactions` tinyint(4) NOT NULL,
  `deleted` enum('withdrawn','removed') DEFAULT NULL,
  `createdAt` datetime(3) NOT NULL,
  PRIMARY KEY (`conversationId`,`seq`),
  UNIQUE KEY `messages_clientId` (`senderId`,`clientId`),
  KEY `messages_rev` (`conversationId`,`rev`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `migrations` (
  `id` int(11) NOT NULL AUTO_INCREMENT,
  `timestamp` bigint(20) NOT NULL,
  `name` varchar(255) NOT NULL,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB AUTO_INCREMENT=10 DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `moderation_orders` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `action` text NOT NULL,
  `dueAt` datetime(3) DEFAULT NULL,
  `refusal` varchar(200) DEFAULT NULL,
  PRIMARY KEY (`id`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `name_words` (
  `word` varchar(24) NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `allWords` varchar(1000) NOT NULL,
  `wordCount` tinyint(4) NOT NULL DEFAULT 2,
  PRIMARY KEY (`wordCount`,`word`,`userId`),
  KEY `fk_NameWord_userId` (`userId`),
  CONSTRAINT `fk_NameWord_userId` FOREIGN KEY (`userId`) REFERENCES `users` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `participants` (
  `conversationId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `personId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `role` enum('admin','member') NOT NULL,
  `joinedAt` datetime(3) NOT NULL,
  `leftAt` datetime(3) DEFAULT NULL,
  `removed` tinyint(4) NOT NULL,
  `listed` tinyint(4) NOT NULL,
  `muted` tinyint(4) NOT NULL,
  `afterSeq` int(11) NOT NULL,
  `lastReadSeq` int(11) NOT NULL,
  `ownEpoch` int(11) NOT NULL,
  PRIMARY KEY (`conversationId`,`userId`),
  KEY `participants_personId` (`conversationId`,`personId`),
  KEY `fk_ParticipantRow_userId` (`userId`),
  CONSTRAINT `fk_ParticipantRow_conversationId` FOREIGN KEY (`conversationId`) REFERENCES `conversations` (`id`) ON DELETE CASCADE,
  CONSTRAINT `fk_ParticipantRow_userId` FOREIGN KEY (`userId`) REFERENCES `users` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `personas` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `conversationId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `kind` enum('named','alias','earlier') NOT NULL,
  `alias` varchar(40) DEFAULT NULL,
  PRIMARY KEY (`id`),
  KEY `fk_Persona_conversationId` (`conversationId`),
  KEY `fk_Persona_userId` (`userId`),
  CONSTRAINT `fk_Persona_conversationId` FOREIGN KEY (`conversationId`) REFERENCES `conversations` (`id`) ON DELETE CASCADE,
  CONSTRAINT `fk_Persona_userId` FOREIGN KEY (`userId`) REFERENCES `users` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `polls` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `conversationId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `seq` int(11) NOT NULL,
  `state` enum('open','closed') NOT NULL,
  `closesAt` datetime(3) DEFAULT NULL,
  `version` int(11) NOT NULL,
  `counts` text NOT NULL,
  `voterCount` int(11) NOT NULL,
  `resultSeq` int(11) DEFAULT NULL,
  `runoffId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  PRIMARY KEY (`id`),
  KEY `polls_message` (`conversationId`,`seq`),
  KEY `polls_deadline` (`state`,`closesAt`),
  CONSTRAINT `fk_PollRow_conversationId` FOREIGN KEY (`conversationId`) REFERENCES `conversations` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `pulses` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `creatorId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `clientId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `description` varchar(280) DEFAULT NULL,
  `lat` decimal(6,4) NOT NULL,
  `lng` decimal(7,4) NOT NULL,
  `radiusM` smallint(6) NOT NULL,
  `lifetimeH` tinyint(4) NOT NULL,
  `cell` int(11) NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `pulses_clientId` (`creatorId`,`clientId`),
  KEY `pulses_cell` (`cell`),
  CONSTRAINT `fk_PulseRow_creatorId` FOREIGN KEY (`creatorId`) REFERENCES `users` (`id`) ON DELETE CASCADE,
  CONSTRAINT `fk_PulseRow_id` FOREIGN KEY (`id`) REFERENCES `conversations` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `quotas` (
  `name` char(32) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `subject` char(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `uses` text NOT NULL,
  `emptyAt` datetime(3) NOT NULL,
  PRIMARY KEY (`name`,`subject`),
  KEY `quotas_emptyAt` (`emptyAt`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `reactions` (
  `conversationId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `seq` int(11) NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `emoji` varchar(8) NOT NULL,
  PRIMARY KEY (`conversationId`,`seq`,`userId`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `reports` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `reporterId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `accusedId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `target` text NOT NULL,
  `reason` enum('spam','harassment','hate','sexual','danger','underage','other') NOT NULL,
  `note` varchar(500) NOT NULL,
  `evidence` mediumtext NOT NULL,
  `photo` mediumblob DEFAULT NULL,
  `dismissed` tinyint(4) NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `deleteAt` datetime(3) NOT NULL,
  PRIMARY KEY (`id`),
  KEY `reports_deleteAt` (`deleteAt`),
  KEY `reports_accusedId` (`accusedId`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `sessions` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `tokenHash` char(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `sessions_tokenHash` (`tokenHash`),
  KEY `fk_Session_userId` (`userId`),
  CONSTRAINT `fk_Session_userId` FOREIGN KEY (`userId`) REFERENCES `users` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `sign_ins` (
  `phoneKey` char(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `codeHash` char(64) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `sentAt` datetime(3) DEFAULT NULL,
  `wrongTries` int(11) NOT NULL,
  `lockedUntil` datetime(3) DEFAULT NULL,
  `forgetAt` datetime(3) NOT NULL,
  PRIMARY KEY (`phoneKey`),
  KEY `sign_ins_forgetAt` (`forgetAt`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `suspensions` (
  `phoneKey` char(64) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  PRIMARY KEY (`phoneKey`),
  KEY `fk_Suspension_userId` (`userId`),
  CONSTRAINT `fk_Suspension_userId` FOREIGN KEY (`userId`) REFERENCES `users` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `users` (
  `id` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `phone` char(20) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `phoneHash` char(64) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `displayName` varchar(40) DEFAULT NULL,
  `avatarId` char(36) CHARACTER SET ascii COLLATE ascii_bin DEFAULT NULL,
  `pulseAlias` varchar(40) NOT NULL,
  `pulseVisibility` enum('named','alias') NOT NULL,
  `messagePolicy` enum('everyone','contacts') NOT NULL,
  `locationSharing` tinyint(4) NOT NULL,
  `aiEnabled` tinyint(4) NOT NULL,
  `aiDrafts` tinyint(4) NOT NULL,
  `aiCatchUp` tinyint(4) NOT NULL,
  `aiPollOptions` tinyint(4) NOT NULL,
  `createdAt` datetime(3) NOT NULL,
  `deletedAt` datetime(3) DEFAULT NULL,
  PRIMARY KEY (`id`),
  UNIQUE KEY `users_phoneHash` (`phoneHash`)
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
CREATE TABLE `votes` (
  `pollId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `userId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `personId` char(36) CHARACTER SET ascii COLLATE ascii_bin NOT NULL,
  `choice` smallint(6) NOT NULL,
  `votedAt` datetime(3) NOT NULL,
  PRIMARY KEY (`pollId`,`userId`),
  KEY `votes_personId` (`pollId`,`personId`),
  CONSTRAINT `fk_VoteRow_pollId` FOREIGN KEY (`pollId`) REFERENCES `polls` (`id`) ON DELETE CASCADE
) ENGINE=InnoDB DEFAULT CHARSET=utf8mb4 COLLATE=utf8mb4_bin;
